import { StyleSheet } from 'react-native';

import { Button, Icon, ListGroup, ListRow, Row, Sheet, Text } from '@/components/ui';
import { spacing } from '@/theme';

import type { EditTarget, Explanation } from './explanation';

interface ExplanationSheetProps {
  /** Undefined closes the sheet. */
  explanation: Explanation | undefined;
  onClose: () => void;
  /** Called after the sheet closes. */
  onEdit: (target: EditTarget) => void;
  /** Hides the Edit action for a target that the screen cannot edit. */
  canEdit?: (target: EditTarget) => boolean;
}

function ExplanationContent({ explanation }: { explanation: Explanation }) {
  const rows = explanation.rows.filter((row) => !!row);
  const notes = explanation.notes?.filter((note) => typeof note === 'string') ?? [];
  return (
    <>
      <Text variant="title" style={styles.amount}>
        {explanation.amountText}
      </Text>
      {rows.length > 0 && (
        <ListGroup variant="inset">
          {rows.map((row, index) => (
            <ListRow
              key={index}
              title={row.label}
              subtitle={row.detail}
              value={row.value}
              emphasis={row.isResult ? 'strong' : 'muted'}
            />
          ))}
        </ListGroup>
      )}
      {notes.map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
      <Row
        gap={spacing.sm}
        align="flex-start"
        accessible
        role="group"
        aria-label={`Source: ${explanation.source}`}
      >
        <Icon name="document-text-outline" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.source}>
          {explanation.source}
        </Text>
      </Row>
    </>
  );
}

/** Shows the result of `explainLine`, `explainLineTotal` or `explainSalary`. */
export function ExplanationSheet({
  explanation,
  onClose,
  onEdit,
  canEdit = () => true,
}: ExplanationSheetProps) {
  const edit = explanation?.edit;
  return (
    <Sheet isOpen={explanation !== undefined} onClose={onClose} title={explanation?.title ?? ''}>
      {explanation && <ExplanationContent explanation={explanation} />}
      {edit && canEdit(edit.target) && (
        <Button
          label={edit.label}
          onPress={() => {
            onClose();
            onEdit(edit.target);
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ amount: { marginTop: -spacing.md }, source: { flex: 1 } });
