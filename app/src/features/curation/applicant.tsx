import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { PhotoStrip } from '@/features/photos/photo-strip';
import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function Applicant({ id, onDecided }: { id: string; onDecided: () => void }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const query = api.getProvider.useQuery({ id });
  const [approve, approving] = api.approveProvider.useMutation();
  const [reject, rejecting] = api.rejectProvider.useMutation();
  const [note, setNote] = useState('');
  const error = approving.error ?? rejecting.error;

  async function decide(send: typeof approve | typeof reject) {
    if (!(await send({ id, note })).error) onDecided();
  }

  return (
    <Stack grow>
      <ScrollView tabIndex={0}>
        <Stack gap="lg" padding="lg">
          <QueryView
            query={query}
            loading={<SkeletonRows />}
            failed={t`Could not load the applications`}
            empty={null}
          >
            {({ displayName, bio, portfolio, services, currency }) => (
              <>
                <Text variant="title" level={2}>
                  {displayName}
                </Text>
                <Text>{bio}</Text>
                <PhotoStrip photos={portfolio.map(({ photo }) => photo)} />
                <Ruled>
                  {services.map((service) => (
                    <ListRow
                      key={service.id}
                      title={service.name}
                      subtitle={format.duration(service.durationMin)}
                      value={format.price(service.priceCents, currency)}
                    />
                  ))}
                </Ruled>
              </>
            )}
          </QueryView>
        </Stack>
      </ScrollView>
      <Stack gap="sm" padding="lg">
        <Field
          label={t`Note to the applicant`}
          hint={t`Needed to reject.`}
          limit={500}
          value={note}
          onChangeText={setNote}
          error={error ? describeError(error) : undefined}
        />
        <Row gap="md">
          <Button
            grow
            variant="danger"
            label={t`Reject`}
            disabled={!note.trim()}
            busy={rejecting.isLoading}
            onPress={() => void decide(reject)}
          />
          <Button
            grow
            label={t`Approve`}
            busy={approving.isLoading}
            onPress={() => void decide(approve)}
          />
        </Row>
      </Stack>
    </Stack>
  );
}
