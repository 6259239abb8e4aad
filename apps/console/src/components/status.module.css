.pill,
.avatar,
.tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 600;
}

.pill {
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 12px;
  line-height: 18px;
  white-space: nowrap;
}

.avatar,
.tile {
  width: 36px;
  height: 36px;
  border-radius: var(--radius-control);
  font-size: 13px;
}

.avatar {
  border-radius: 50%;
}

.large {
  width: 64px;
  height: 64px;
  border-radius: var(--radius-card);
}

.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 14px;
  border-radius: var(--radius-control);
  background: color-mix(in srgb, var(--tone) 11%, var(--sheet));
  font-size: 14px;
  line-height: 20px;
}

.banner > svg {
  color: var(--tone);
}

.banner > div {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
