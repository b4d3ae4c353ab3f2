import { fold } from '@ecm/core/common';
import { useT } from '@i18n';
import { radius, shadows, space, TARGET, themedStyles, u, useColors } from '@theme';
import { createContext, useContext, useId, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { Button } from '@components/buttons/Button';
import { Tap } from '@components/buttons/Tap';
import { Icon } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import { SearchBox } from './SearchBand';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface OptionMenuProps {
  label: string;
  options: readonly Option[];
  chosen: readonly string[];
  onPick: (value: string) => void;
  many?: boolean;
  /** Opens in the middle of the window, for a control too narrow to hang a list from. */
  centred?: boolean;
  children: (control: {
    role: 'combobox';
    'aria-expanded': boolean;
    'aria-controls'?: string;
    onPress: () => void;
  }) => ReactNode;
}

const SEARCHABLE_FROM = 9;

const Picking = createContext<Pick<OptionMenuProps, 'chosen' | 'onPick' | 'many'>>({
  chosen: [],
  onPick: () => undefined,
});

function OptionRow({ item, onLayout }: { item: Option; onLayout?: ViewProps['onLayout'] }) {
  const styles = useStyles();
  const { chosen, onPick, many } = useContext(Picking);
  const checked = chosen.includes(item.value);
  return (
    <Tap
      role={many ? 'checkbox' : 'radio'}
      aria-checked={checked}
      onLayout={onLayout}
      onPress={() => onPick(item.value)}
      style={[styles.option, checked && styles.checked]}
    >
      <Text variant={checked ? 'strong' : 'body'}>{item.label}</Text>
      {checked && <Icon name="check" color="gold" />}
    </Tap>
  );
}

/** The dropdown places the list. Its control and rows have no roles or states, so ours replace them. */
export function OptionMenu({
  label,
  options,
  chosen,
  onPick,
  many,
  centred,
  children,
}: OptionMenuProps) {
  const t = useT();
  const colors = useColors();
  const styles = useStyles();
  const dropdown = useRef<IDropdownRef>(null as never);
  const [expanded, setExpanded] = useState(false);
  const [search, setSearch] = useState('');
  const listId = useId();
  const searchable = options.length >= SEARCHABLE_FROM;
  const floats = centred || searchable || many;

  // The dropdown writes into its items, so it gets copies.
  const data = useMemo(() => {
    const wanted = fold(search).trim();
    return options
      .filter(option => !wanted || fold(option.label).includes(wanted))
      .map(option => ({ ...option }));
  }, [options, search]);

  const close = () => {
    dropdown.current.close();
    setExpanded(false);
  };
  const open = () => {
    Keyboard.dismiss();
    setSearch('');
    setExpanded(true);
    dropdown.current.open();
  };
  const pick = (value: string) => {
    onPick(value);
    if (!many) {
      close();
    }
  };

  return (
    <View style={styles.holder}>
      <Picking value={{ chosen, onPick: pick, many }}>
        <Dropdown
          ref={dropdown}
          data={data}
          labelField="label"
          valueField="value"
          onChange={option => pick(option.value)}
          onBlur={() => setExpanded(false)}
          placeholder=""
          renderRightIcon={() => null}
          mode={floats ? 'modal' : 'default'}
          inverted={false}
          autoScroll={false}
          maxHeight={u(280)}
          backgroundColor={floats ? colors.scrim : undefined}
          style={[StyleSheet.absoluteFill, outOfReach]}
          containerStyle={[styles.menu, floats && styles.floating, searchable && styles.high]}
          search={searchable}
          renderInputSearch={() => (
            <View style={styles.padded}>
              <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
            </View>
          )}
          flatListProps={{
            id: listId,
            role: many ? 'group' : 'radiogroup',
            accessibilityLabel: label,
            ListHeaderComponent:
              floats && !searchable ? (
                <Text variant="caption" style={styles.title}>
                  {label}
                </Text>
              ) : undefined,
            CellRendererComponent: OptionRow,
            ListEmptyComponent: (
              <Text color="quiet" style={styles.padded}>
                {t('common.noMatches')}
              </Text>
            ),
            ListFooterComponent: many ? (
              <View style={styles.padded}>
                <Button label={t('common.done')} onPress={close} />
              </View>
            ) : undefined,
          }}
        />
      </Picking>
      {children({
        role: 'combobox',
        'aria-expanded': expanded,
        'aria-controls': expanded ? listId : undefined,
        onPress: open,
      })}
    </View>
  );
}

/** Keeps the dropdown's own control out of a browser's tab order. */
const outOfReach = Platform.select<object>({ web: { visibility: 'hidden' } });

const useStyles = themedStyles(colors => ({
  holder: { maxWidth: '100%' },
  menu: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  floating: { width: u(270), maxHeight: u(340), borderRadius: radius.panel },
  // Clear of the keyboard, and still while the search shortens it.
  high: { marginTop: u(64), marginBottom: 'auto' },
  title: { padding: space.gutter, paddingBottom: space.sm },
  padded: { padding: space.gap },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    minHeight: TARGET,
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    outlineOffset: -2,
  },
  checked: { backgroundColor: colors.tones.gold.fill },
}));
