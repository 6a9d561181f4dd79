import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTextScale } from '@/platform/textScale';
import type { TableCell } from '@/utils/richText/types';
import { Spans } from './Spans';

/** Rows are laid out apart, so each column's width is reckoned from its longest text. */
function columnWidths(rows: TableCell[][]): number[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach(({ spans }, column) => {
      const length = spans.reduce((sum, { text }) => sum + text.length, 0);
      widths[column] = Math.max(widths[column] ?? 0, Math.min(32 + length * 9, 240));
    });
  }
  return widths;
}

export function Table({ rows, border }: { rows: TableCell[][]; border: string }): ReactNode {
  const scale = useTextScale();
  const widths = columnWidths(rows).map((width) => width * scale);
  return (
    <ScrollView horizontal tabIndex={0} className="my-1 grow-0">
      <View role="table" className={clsx('rounded-xl border', border)}>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            className={clsx('flex-row', rowIndex > 0 && 'border-t', border)}
          >
            {row.map(({ isHeader, spans }, column) => (
              <View
                key={column}
                role={isHeader ? 'columnheader' : 'cell'}
                className="px-3 py-1.5"
                style={{ width: widths[column] }}
              >
                <Spans spans={spans} size="small" weight={isHeader ? 'bold' : 'regular'} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
