.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.toolbar,
.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.toolbar {
  justify-content: space-between;
  gap: 16px;
}
.toolbar [role='search'] {
  flex: 0 1 300px;
}
header.toolbar > :first-child {
  flex: 1 1 300px;
}

.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--accent);
  font-size: 24px;
  font-weight: 800;
  text-decoration: none;
}
.brand span {
  color: var(--on-gradient);
  font-weight: 500;
}

.standalone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100vh;
  padding: 16px;
  background: var(--gradient);
}
.standalone .panel {
  width: min(420px, 100%);
  padding: 32px;
}

.shell {
  display: grid;
  grid-template-columns: 272px minmax(0, 1fr);
}
.shell main {
  max-width: 1280px;
  padding: 32px;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 28px 16px 16px;
  overflow-y: auto;
  border-radius: 0 32px 32px 0;
  background: var(--gradient);
  color: var(--on-gradient);
}
.sidebar .brand,
.sidebar p {
  padding: 0 16px;
}
.sidebar p {
  font-size: 13px;
}
.sidebar nav {
  flex: 1;
}
.sidebar nav a,
.sidebar button {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}
.sidebar nav a:hover,
.sidebar button:hover {
  color: var(--accent);
}
.sidebar nav a[aria-current] {
  background: var(--accent);
  color: var(--navy);
}
.sidebar i {
  font-size: 20px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 16px;
}
.tile {
  display: grid;
  align-content: start;
  gap: 8px;
}
.tile:hover {
  color: inherit;
  text-decoration: none;
  box-shadow: 0 0 0 2px var(--link);
}
.tile strong {
  margin-right: 4px;
  font-size: 52px;
  font-weight: 800;
  line-height: 1;
}

.table-panel {
  padding: 4px 12px;
  overflow-x: auto;
}
table {
  width: 100%;
}
th,
td {
  padding: 12px;
}
th {
  color: var(--muted);
  font-size: 13px;
  white-space: nowrap;
}
td {
  max-width: 300px;
  border-top: 1px solid var(--divider);
  overflow-wrap: break-word;
}
td a,
td[data-column$='email'] {
  overflow-wrap: anywhere;
}
td[data-column$='email'] {
  min-width: 176px;
}
td[data-column$='email'],
td[data-column$='_at'] {
  font-size: 13px;
}
td:first-child {
  font-weight: 700;
}
td a {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
td[data-column$='_at'] {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 64px 24px;
  text-align: center;
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding-bottom: 8px;
  font-weight: 700;
}
.record {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 16px;
}
.properties {
  padding-block: 12px;
}
.properties div {
  display: grid;
  grid-template-columns: 160px minmax(0, 1fr);
  gap: 4px 16px;
  padding: 12px 0;
}
.properties div + div {
  border-top: 1px solid var(--divider);
}
.properties dt {
  color: var(--muted);
  font-weight: 500;
}
.properties dd {
  white-space: pre-wrap;
}
.confirmation {
  width: min(400px, 100% - 32px);
}
.confirmation p {
  margin: 4px 0 16px;
}
.confirmation::backdrop {
  background: rgb(0 0 0 / 50%);
}

@media (width < 1000px) {
  .shell,
  .record,
  .properties div {
    grid-template-columns: minmax(0, 1fr);
  }
  .shell main {
    padding: 16px;
  }
  .sidebar {
    position: static;
    gap: 8px;
    height: auto;
    padding: 16px;
    border-radius: 0 0 32px 32px;
  }
  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
    font-size: 13px;
  }
  .sidebar nav i,
  thead {
    display: none;
  }
  tr {
    display: block;
    padding: 12px;
  }
  tr + tr {
    border-top: 1px solid var(--divider);
  }
  td[data-column] {
    display: block;
    max-width: none;
    padding: 2px 0;
    border: 0;
    font-size: inherit;
    overflow-wrap: anywhere;
    white-space: normal;
  }
  td[data-label]::before {
    content: attr(data-label) ': ';
    color: var(--muted);
  }
  .sidebar form {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .toolbar [role='search'] {
    flex-grow: 1;
  }
}
