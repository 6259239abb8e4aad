.viewer {
  display: grid;
  gap: 12px;
}

.stage {
  position: relative;
  height: clamp(280px, 54vh, 640px);
  overflow: hidden;
  border-radius: 12px;
  background: var(--background);
  container-type: size;
  cursor: grab;
}

.photo {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
  translate: -50% -50%;
}

.photo[data-sideways='true'] {
  width: 100cqh;
  height: 100cqw;
}

.tools,
.caption {
  position: absolute;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.tools {
  top: 12px;
  right: 12px;
  display: flex;
}

.caption {
  bottom: 12px;
  left: 12px;
  padding: 4px 12px;
  font-size: 13px;
}

.thumbnails {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.thumbnails img {
  display: block;
  width: 128px;
  height: 80px;
  border-radius: var(--radius-control);
  background: var(--subtle);
  object-fit: cover;
}

.thumbnails button {
  border-radius: var(--radius-control);
}

.thumbnails [aria-pressed='true'] {
  box-shadow: 0 0 0 2px var(--accent);
}
