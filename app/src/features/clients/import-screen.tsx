import { useLingui } from '@lingui/react/macro';
import { type ImportReport, MAX_IMPORT_BYTES } from '@tresse/contract/clients/schemas';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { pickDocument } from '@/platform/documents/pick';
import { describeError } from '@/platform/i18n/describe-error';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';

import { Report } from './import-report';
import { SampleButton } from './sample-button';

export function ImportScreen(): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const [send, { isLoading }] = api.importClients.useMutation();
  const [done, setDone] = useState<{ key: string; filename: string; report: ImportReport }>();
  const [failure, setFailure] = useState<unknown>();

  async function chooseAndImport() {
    const picked = await pickDocument();
    if (!picked) return;
    setFailure(undefined);
    if (picked.file.size > MAX_IMPORT_BYTES) return setFailure({ code: 'import_too_large' });
    const sent = send({ file: picked.file });
    setDone({ key: sent.requestId, filename: picked.name, report: await sent.unwrap() });
  }

  return (
    <Screen
      // Each report starts at its top, wherever she had scrolled to.
      key={done?.key}
      title={t`Import contacts`}
      back="/clients"
      footer={
        <>
          {failure !== undefined && (
            <Notice
              tone="danger"
              title={t`Nothing was imported`}
              message={describeError(failure)}
            />
          )}
          {done && <Button label={t`See my book`} onPress={() => router.dismissTo('/clients')} />}
          <Button
            variant={done ? 'quiet' : 'primary'}
            icon={FileUp}
            label={done ? t`Import another file` : t`Choose a file`}
            busy={isLoading}
            disabled={!online && t`You’re offline.`}
            onPress={() => void chooseAndImport().catch(setFailure)}
          />
        </>
      }
    >
      {done ? <Report filename={done.filename} report={done.report} /> : <Guide />}
    </Screen>
  );
}

function Guide() {
  const { t } = useLingui();
  return (
    <>
      <Notice
        tone="accent"
        icon={Lock}
        title={t`Your book is yours alone`}
        message={t`Nobody is contacted or invited. Importing the same people again adds no duplicates.`}
      />
      <Section
        title={t`Where do you keep your contacts?`}
        hint={t`A CSV or vCard file, up to 25 MB and 10,000 people.`}
      >
        <Ruled>
          <ListRow
            icon={Smartphone}
            title={t`In your phone`}
            subtitle={t`In Contacts, select them, then share or export them as a .vcf file.`}
          />
          <ListRow
            icon={AtSign}
            title={t`Google Contacts or Outlook`}
            subtitle={t`Choose Export, then CSV or vCard.`}
          />
          <ListRow
            icon={FileSpreadsheet}
            title={t`A spreadsheet`}
            subtitle={t`Save it as CSV, with headings such as Name, Phone and Email. Your other columns go in each person’s notes.`}
          />
          <ListRow
            icon={CalendarDays}
            title={t`Another booking tool`}
            subtitle={t`Export your client list as CSV, or ask their support for it.`}
          />
        </Ruled>
        <SampleButton />
      </Section>
    </>
  );
}
