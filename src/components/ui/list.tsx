import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';
import { spacing, useIsLargeText, type ColorName, type Tone } from '@/theme';

import { Card } from './card';
import { Icon, IconTile, type IconName } from './icon';
import { Divider } from './layout';
import { SwitchIndicator } from './switch-indicator';
import { Text } from './text';
import { Touchable } from './touchable';

/** A card that separates its rows with dividers. */
export function ListGroup({ children, variant }: { children: ReactNode; variant?: 'card' | 'inset' }) {
  return (
    <Card variant={variant} style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowContentProps {
  title: string;
  /** Muted text on the title's line. */
  titleNote?: string;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  valueNote?: string;
  valueNoteColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to `strong` for a row with a subtitle or icon, and `plain` otherwise. */
  emphasis?: 'muted' | 'plain' | 'strong';
}

// Rows are numerous, so neither part has a wrapper view unless it has two lines.

function RowTitle({ title, titleNote, subtitle, icon, emphasis }: RowContentProps) {
  const titleEmphasis = emphasis ?? (subtitle || icon ? 'strong' : 'plain');
  const fillStyle = !useIsLargeText() && styles.fill;
  const titleText = (
    <Text
      variant={titleEmphasis === 'strong' ? 'strong' : 'body'}
      color={titleEmphasis === 'muted' ? 'textMuted' : 'text'}
      style={!subtitle && fillStyle}
    >
      {title}
      {titleNote ? <Text variant="caption" color="textMuted">{`  ${titleNote}`}</Text> : null}
    </Text>
  );
  if (!subtitle) return titleText;
  return (
    <View style={fillStyle}>
      {titleText}
      <Text variant="caption" color="textMuted">
        {subtitle}
      </Text>
    </View>
  );
}

function RowValue({ value, valueColor, valueNote, valueNoteColor = 'textMuted' }: RowContentProps) {
  const isLargeText = useIsLargeText();
  const valueText = (
    <Text
      variant="strong"
      color={valueColor}
      align={isLargeText ? 'left' : 'right'}
      style={!valueNote && !isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  if (!valueNote) return valueText;
  return (
    <View style={!isLargeText && [styles.value, styles.valueWithNote]}>
      {valueText}
      <Text variant="caption" color={valueNoteColor}>
        {valueNote}
      </Text>
    </View>
  );
}

function RowContent(props: RowContentProps) {
  const isLargeText = useIsLargeText();
  const texts = (
    <>
      <RowTitle {...props} />
      {props.value !== undefined && <RowValue {...props} />}
    </>
  );
  return (
    <>
      {props.icon ? <IconTile name={props.icon} tone={props.tone} /> : props.leading}
      {isLargeText ? <View style={styles.fill}>{texts}</View> : texts}
      {props.trailing}
    </>
  );
}

function getRowLabel({ title, titleNote, subtitle, value, valueNote }: RowContentProps): string {
  return [title, titleNote, subtitle, value, valueNote].filter(Boolean).join(', ');
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  accessibilityLabel?: string;
  hasChevron?: boolean;
}

/** A control in `trailing` is reachable by a screen reader only when the row has no `onPress`. */
export function ListRow({ onPress, accessibilityLabel, hasChevron = true, ...content }: ListRowProps) {
  const label = accessibilityLabel ?? getRowLabel(content);
  if (!onPress) {
    return (
      <View accessible={!content.trailing} role="group" aria-label={label} style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </Touchable>
  );
}

interface CheckableRowProps extends RowContentProps {
  role: Role;
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

function CheckableRow({ role, isChecked, onPress, disabled, ...content }: CheckableRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      accessibilityLabel={getRowLabel(content)}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.row}
    >
      <RowContent {...content} />
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
  disabled?: boolean;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  return (
    <CheckableRow
      valueColor="textMuted"
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      onPress={onSelect}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      }
    />
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <CheckableRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.xs, gap: 0 },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  fill: { flex: 1, minWidth: 0 },
  value: { maxWidth: '60%' },
  valueWithNote: { alignItems: 'flex-end' },
});
