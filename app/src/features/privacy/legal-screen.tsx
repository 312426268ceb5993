import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/features/navigation/not-found-screen';
import { api } from '@/platform/api/api';
import { openLink } from '@/platform/sharing/links';
import { Ruled } from '@/ui/divider';
import { useLanguage } from '@/ui/language';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { english } from './pages/english';
import { french } from './pages/french';
import { PAGE_NAMES } from './pages/page';

export function LegalScreen(): ReactNode {
  const params = useLocalSearchParams<{ page: string }>();
  const pages = useLanguage() === 'fr' ? french : english;
  const name = PAGE_NAMES.find((name) => name === params.page);
  if (!name) return <NotFoundScreen />;

  const { title, lead, sections } = pages[name];
  return (
    <Screen title={title} back="/account">
      <Text>{lead}</Text>
      {name === 'contact' && <Operator />}
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
      {(name === 'privacy' || name === 'terms') && <Operator />}
    </Screen>
  );
}

function Operator() {
  const { t } = useLingui();
  const query = api.getConfig.useQuery();
  return (
    <Section title={t`Who runs this service`}>
      <QueryView
        query={query}
        loading={<SkeletonRows />}
        failed={t`Could not load these details`}
        empty={{
          when: ({ operator }) => Object.values(operator).every((detail) => !detail),
          view: <Notice message={t`The operator of this server has not given its details yet.`} />,
        }}
      >
        {({ operator: { name, address, registration, host, email } }) => (
          <Ruled>
            {name && <ListRow strong title={name} subtitle={address ?? undefined} />}
            {registration && <ListRow title={registration} subtitle={t`Registration number`} />}
            {host && <ListRow title={host} subtitle={t`Hosting company`} />}
            {email && (
              <ListRow
                icon={Mail}
                title={email}
                chevron
                onPress={() => void openLink(`mailto:${email}`)}
              />
            )}
          </Ruled>
        )}
      </QueryView>
    </Section>
  );
}
