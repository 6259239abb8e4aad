.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.search {
  flex: 1 1 240px;
  max-width: 420px;
}

.pagination {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}
