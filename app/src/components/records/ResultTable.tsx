import { ADD_BUTTON_CLEARANCE, Icon, Tap, Text } from '@components';
import type { Field, FieldType, RecordItem } from '@ecm/core/records';
import { useT } from '@i18n';
import { fonts, space, TARGET, themedStyles, u } from '@theme';
import { memo, useMemo, useState, type ReactElement } from 'react';
import {
  FlatList,
  ScrollView,
  useWindowDimensions,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useValueText } from './valueText';

export interface ResultTableProps {
  label: string;
  fields: Field[];
  items: RecordItem[];
  /** A field's key, with a minus before it for descending. */
  sort: string;
  /** Changes with the page, order or search, which shows the rows from their top. */
  view: string;
  onSort: (key: string) => void;
  onOpen: (itemId: string) => void;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The least width of a column, in design units. Spare room is shared out in proportion. */
const WIDTHS: Record<FieldType, number> = {
  text: 102,
  email: 150,
  number: 84,
  money: 98,
  date: 98,
  select: 98,
  boolean: 76,
  fileLink: 84,
};

const LETTER_WIDTH = 7;
const CELL_MARGINS = 24;

interface TableColumn {
  field: Field;
  width: number;
  isFigure: boolean;
}

const longest = (texts: string[]): number => Math.max(0, ...texts.map(text => text.length));

/** A column grows so that neither a word of its heading nor a figure has to break. */
function useColumns(fields: Field[], items: RecordItem[], room: number): TableColumn[] {
  const { fontScale } = useWindowDimensions();
  const textOf = useValueText();
  return useMemo(() => {
    const columns = fields.map(field => {
      const isFigure = field.type === 'money' || field.type === 'number';
      const figures = isFigure ? items.map(item => textOf(field, item.values[field.key])) : [];
      const letters = Math.max(longest(field.label.split(' ')), longest(figures));
      const units = Math.max(WIDTHS[field.type], letters * LETTER_WIDTH + CELL_MARGINS);
      return { field, isFigure, width: u(units) * fontScale };
    });
    const stretch = Math.max(room / columns.reduce((sum, { width }) => sum + width, 0), 1);
    return columns.map(column => ({ ...column, width: Math.floor(column.width * stretch) }));
  }, [fields, items, room, fontScale, textOf]);
}

const DIRECTIONS = {
  ascending: { icon: 'arrow-up', label: 'results.ascending' },
  descending: { icon: 'arrow-down', label: 'results.descending' },
  none: { icon: 'unfold-more-horizontal', label: 'results.sortBy' },
} as const;

function Heading({
  column,
  sort,
  onSort,
}: { column: TableColumn } & Pick<ResultTableProps, 'sort' | 'onSort'>) {
  const t = useT();
  const styles = useStyles();
  const { key, label } = column.field;
  const direction = sort === key ? 'ascending' : sort === `-${key}` ? 'descending' : 'none';
  const color = direction === 'none' ? 'quiet' : 'gold';
  return (
    <View role="columnheader" style={{ width: column.width }}>
      <Tap
        aria-label={t(DIRECTIONS[direction].label, { name: label })}
        onPress={() => onSort(key)}
        style={[styles.heading, column.isFigure && styles.figureHeading]}
      >
        <Text variant="meta" color={color} numberOfLines={2} style={styles.headingText}>
          {label}
        </Text>
        <Icon name={DIRECTIONS[direction].icon} size={12} color={color} />
      </Tap>
    </View>
  );
}

type TableRowProps = { item: RecordItem; columns: TableColumn[] } & Pick<
  ResultTableProps,
  'onOpen'
>;

const TableRow = memo(function TableRowOf({ item, columns, onOpen }: TableRowProps) {
  const styles = useStyles();
  const textOf = useValueText();
  const texts = columns.map(({ field }) => textOf(field, item.values[field.key]) || '–');
  return (
    <Tap
      role="row"
      aria-label={texts.join(', ')}
      onPress={() => onOpen(item.id)}
      style={styles.row}
    >
      {columns.map(({ field, width, isFigure }, index) => (
        <View key={field.key} role="cell" style={[styles.cell, { width }]}>
          <Text
            variant={index === 0 ? 'strong' : 'body'}
            numberOfLines={2}
            style={isFigure && styles.figure}
          >
            {texts[index]}
          </Text>
        </View>
      ))}
    </Tap>
  );
});

/** The headings stay in place, and a table that is wider than the window scrolls sideways. */
export function ResultTable({
  label,
  fields,
  items,
  view,
  onOpen,
  refreshControl,
  ...sorting
}: ResultTableProps) {
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const columns = useColumns(fields, items, room);
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      onLayout={event => setRoom(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View role="table" aria-label={label} style={{ minWidth: room }}>
        <View role="row" style={styles.head}>
          {columns.map(column => (
            <Heading key={column.field.key} column={column} {...sorting} />
          ))}
        </View>
        <FlatList
          key={view}
          role="rowgroup"
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => <TableRow item={item} columns={columns} onOpen={onOpen} />}
          initialNumToRender={20}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={styles.rows}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  frame: { flex: 1 },
  body: { flex: 1 },
  rows: { paddingBottom: ADD_BUTTON_CLEARANCE },
  head: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.tray,
  },
  heading: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingLeft: space.gutter,
    outlineOffset: -2,
  },
  figureHeading: { justifyContent: 'flex-end', paddingRight: space.sm },
  headingText: { flexShrink: 1, fontFamily: fonts.bold },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  cell: { paddingVertical: space.sm, paddingLeft: space.gutter, paddingRight: space.sm },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
