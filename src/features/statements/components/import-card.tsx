import { useNavigation } from '@react-navigation/native';

import {
  AdaptiveRow,
  Button,
  Card,
  Column,
  IconTile,
  Notice,
  ProgressBar,
  Row,
  Text,
  useChangeAnnouncement,
} from '@/components/ui';
import { MAXIMUM_PDF_PAGE_COUNT, type PdfProgress } from '@/services/pdf/read-pdf-text';
import { MAXIMUM_PDF_MEGABYTES } from '@/services/pdf/read-statement-pdf';
import { spacing } from '@/theme';

import { useStatementImport, type ImportFailure } from '../hooks/use-statement-import';

const FAILURE_TEXTS: Record<ImportFailure, { title: string; message: string }> = {
  no_text: {
    title: 'No readable lines; type them instead',
    message: 'This PDF is a scan or a photo. The copy on your payroll site has readable text.',
  },
  password_protected: {
    title: 'This PDF has a password',
    message: 'Save a copy without the password, and import that.',
  },
  damaged: { title: 'This PDF is damaged', message: 'Download it again from your payroll site.' },
  not_a_pdf: {
    title: 'This file isn’t a PDF',
    message: 'On your payroll site, save or print the statement as a PDF.',
  },
  not_a_statement: {
    title: 'This doesn’t look like a pay statement',
    message: 'Choose an Earnings and Leave Statement that shows gross pay, deductions and net pay.',
  },
  too_large: {
    title: `This file is larger than ${MAXIMUM_PDF_MEGABYTES} MB`,
    message: 'Download a single statement from your payroll site.',
  },
  too_many_pages: {
    title: `This PDF has more than ${MAXIMUM_PDF_PAGE_COUNT} pages`,
    message: 'Download the statement of one pay period.',
  },
  unreadable: {
    title: 'This file couldn’t be opened',
    message: 'If it’s in cloud storage, download it to this phone first.',
  },
};

function ImportProgress({ progress, onCancel }: { progress: PdfProgress | undefined; onCancel: () => void }) {
  const statusText = progress
    ? `Reading page ${progress.pageNumber} of ${progress.pageCount}`
    : 'Opening your PDF';
  useChangeAnnouncement(statusText);
  return (
    <Card>
      <Row>
        <IconTile name="document-text-outline" />
        <Column gap={0} fill>
          <Text variant="strong">{statusText}</Text>
          <Text variant="caption" color="textMuted">
            It stays on this phone.
          </Text>
        </Column>
        <Button variant="link" label="Cancel" onPress={onCancel} />
      </Row>
      <ProgressBar
        fraction={progress ? progress.pageNumber / progress.pageCount : 0}
        accessibilityLabel={statusText}
      />
    </Card>
  );
}

/** The two ways to add a statement, with the progress or failure of an import. */
export function ImportCard() {
  const navigation = useNavigation();
  const { state, startImport, cancelImport } = useStatementImport((parsedStatement) =>
    navigation.navigate('StatementEditor', { parsedStatement }),
  );

  function openBlankForm() {
    cancelImport();
    navigation.navigate('StatementEditor');
  }

  if (state.status === 'reading') return <ImportProgress progress={state.progress} onCancel={cancelImport} />;
  return (
    <Column>
      {state.status === 'failed' && (
        <Notice tone="danger" {...FAILURE_TEXTS[state.failure]} onDismiss={cancelImport} />
      )}
      <AdaptiveRow gap={spacing.sm}>
        <Column fill>
          <Button label="Import PDF" onPress={() => void startImport()} />
        </Column>
        <Column fill>
          <Button variant="secondary" label="Type lines" onPress={openBlankForm} />
        </Column>
      </AdaptiveRow>
    </Column>
  );
}
