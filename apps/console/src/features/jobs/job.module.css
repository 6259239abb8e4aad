.stops li {
  position: relative;
  display: flex;
  gap: 12px;
}

.stops li:first-child {
  padding-bottom: 14px;
}

.stops li:first-child::before {
  position: absolute;
  top: 22px;
  bottom: 0;
  left: 5px;
  border-left: 2px dotted var(--border-strong);
  content: '';
}

.pickup,
.dropoff {
  flex: none;
  width: 12px;
  height: 12px;
  margin-top: 5px;
  border-radius: 3px;
  background: var(--dropoff);
}

.pickup {
  border-radius: 50%;
  background: var(--pickup);
}

.timeline {
  display: grid;
  gap: 10px;
}

.timeline li {
  display: flex;
  gap: 12px;
}

.timeline li::before {
  flex: none;
  width: 8px;
  height: 8px;
  margin-top: 7px;
  border-radius: 50%;
  background: var(--tone);
  content: '';
}

.timeline time {
  margin-left: auto;
  color: var(--text-secondary);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.photoGroups {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 32px;
}

.transactions {
  display: grid;
  gap: 10px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
  font-size: 14px;
  line-height: 20px;
}

.transactions li {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.transactions data {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
