import { useLingui } from '@lingui/react/macro';
import type { Person } from '@tresse/contract/accounts/schemas';
import type { CaseDetail, CaseSubject } from '@tresse/contract/curation/schemas';
import type { ReactNode } from 'react';

import { History } from '@/features/bookings/history';
import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { Badge } from '@/ui/badge';
import { Ruled } from '@/ui/divider';
import { joined, unbroken } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { Decision } from './decision';
import type { Opened } from './desk';
import { Dossier } from './dossier';
import { EvidenceView } from './evidence-view';
import { useOutcomes } from './use-outcomes';
import { DELETED_ACCOUNT, nameOfCase, REASON_NAMES } from './words';

/** These come before the complaint, which a profile's thirty photos would push out of sight. */
const SEEN_AT_A_GLANCE: CaseSubject[] = ['photo', 'review', 'message'];

export function CaseFile({ opened }: { opened: Opened }): ReactNode {
  const { t } = useLingui();
  const query = api.getCase.useQuery({ id: opened.id });
  return (
    <Dossier query={query} decision={(found) => <Verdict found={found} opened={opened} />}>
      {({
        subject,
        isAboutReply,
        reason: firstReason,
        reported,
        isSuspended,
        evidence,
        statements,
      }) => (
        <>
          <Stack gap="sm">
            <Text variant="title" level={2}>
              {t(nameOfCase(subject, isAboutReply))}
            </Text>
            {firstReason && <Badge tone="caution" label={t(REASON_NAMES[firstReason])} />}
            <PersonRow
              person={reported}
              subtitle={subject === 'no_show' ? t`Marked the no-show` : t`The reported account`}
            >
              {isSuspended && <Badge tone="danger" label={t`Suspended`} />}
            </PersonRow>
          </Stack>
          {!SEEN_AT_A_GLANCE.includes(subject) && (
            <Statements {...{ subject, reported, statements }} />
          )}
          <Section title={evidence.visit ? t`The appointment` : t`What was reported`}>
            <EvidenceView subject={subject} evidence={evidence} />
          </Section>
          {SEEN_AT_A_GLANCE.includes(subject) && (
            <Statements {...{ subject, reported, statements }} />
          )}
          {evidence.visit && (
            <History {...evidence.visit} names={{ client: t`Client`, provider: t`Stylist` }} />
          )}
        </>
      )}
    </Dossier>
  );
}

function Statements({
  subject,
  reported,
  statements,
}: Pick<CaseDetail, 'subject' | 'reported' | 'statements'>) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Section title={subject === 'no_show' ? t`What they say` : t`Reported by`}>
      <Ruled>
        {statements.map(({ id, reporter, reason, text, createdAt }) => (
          <Stack key={id}>
            <PersonRow
              person={reporter}
              subtitle={joined(
                reason && t(REASON_NAMES[reason]),
                subject === 'no_show' && (reporter?.id === reported?.id ? t`Stylist` : t`Client`),
                unbroken(format.dateTime(createdAt)),
              )}
            />
            {text ? (
              <Text selectable style={{ paddingBottom: space.md }}>
                {text}
              </Text>
            ) : null}
          </Stack>
        ))}
      </Ruled>
      {subject === 'no_show' &&
        reported &&
        !statements.some(({ reporter }) => reporter?.id === reported.id) && (
          <Text
            muted
          >{t`The stylist has been asked for their side, and has not answered yet.`}</Text>
        )}
    </Section>
  );
}

function Verdict({ found, opened }: { found: CaseDetail; opened: Opened }) {
  const { t } = useLingui();
  const wording = useOutcomes(found);
  const [decide] = api.decideCase.useMutation();
  return (
    <Decision
      opened={opened}
      label={t`Note`}
      hint={
        found.outcomes.includes('suspend')
          ? t`Required to suspend, and then shown to the person. If you dismiss, only curators read it.`
          : t`Optional. Only curators read it, in the log.`
      }
      onDecided={opened.moveOn}
      choices={found.outcomes.map((outcome) => ({
        ...wording[outcome],
        send: (note) => decide({ id: found.id, outcome, note }).unwrap(),
      }))}
    />
  );
}

interface PersonRowProps {
  person: Person | null;
  subtitle: string;
  children?: ReactNode;
}

function PersonRow({ person, ...rest }: PersonRowProps) {
  const { t } = useLingui();
  const name = person?.displayName ?? t(DELETED_ACCOUNT);
  return (
    <ListRow
      strong
      avatar={{ name, photo: person?.photo }}
      title={name}
      href={person?.displayName ? `/curation/accounts?open=${person.id}` : undefined}
      {...rest}
    />
  );
}
