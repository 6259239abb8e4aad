import type { ReactNode } from 'react';
import { Link } from 'react-router';

import styles from './table.module.css';

export type Column<Item> = {
  header: string;
  /** In pixels. Columns without one share the rest. */
  width?: number;
  isNumeric?: boolean;
  /** Left out on a narrow page. */
  isOptional?: boolean;
  renderCell: (item: Item) => ReactNode;
};

type TableProps<Item> = {
  label: string;
  columns: Column<Item>[];
  items: Item[];
  /** Makes the first cell a link that covers its row. */
  getPath?: (item: Item) => string;
};

const MIN_COLUMN_WIDTH = 150;

export function Table<Item extends { id: string }>({ label, columns, items, getPath }: TableProps<Item>) {
  const minWidth = columns
    .filter((column) => !column.isOptional)
    .reduce((total, column) => total + (column.width ?? MIN_COLUMN_WIDTH), 0);

  return (
    <div className={styles.scroller} role="group" aria-label={label} tabIndex={0}>
      <table className={styles.table} style={{ minWidth }} aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, width, isNumeric, isOptional }) => (
              <th key={header} scope="col" style={{ width }} data-numeric={isNumeric} data-optional={isOptional}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map((item) => (
            <tr key={item.id}>
              {columns.map(({ header, isNumeric, isOptional, renderCell }, index) => (
                <td key={header} data-numeric={isNumeric} data-optional={isOptional}>
                  {index === 0 && getPath ? (
                    <Link className={styles.rowLink} to={getPath(item)}>
                      {renderCell(item)}
                    </Link>
                  ) : (
                    renderCell(item)
                  )}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
