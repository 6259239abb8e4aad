.page {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1680px;
  min-height: 100%;
  margin: 0 auto;
  padding: 32px;
  container: page / inline-size;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
}

.titles {
  display: grid;
  flex: auto;
  gap: 2px;
  min-width: 0;
}

.titles h1 {
  min-width: 0;
  font-size: 24px;
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 30px;
  overflow-wrap: anywhere;
}

@media (min-width: 700px) and (min-height: 600px) {
  .fullHeight {
    height: 100%;
  }
}

@media (max-width: 900px) {
  .page {
    padding: 20px 16px;
  }
}
