import { useLingui } from '@lingui/react/macro';
import type { Service } from '@tresse/contract/services/schemas';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { SaveBar } from '@/platform/forms/save-bar';
import { useLeaveGuard } from '@/platform/forms/use-leave-guard';
import { describeError } from '@/platform/i18n/describe-error';
import { Ruled } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

interface ReorderProps {
  title: string;
  services: Service[];
  onDone: () => void;
}

export function Reorder({ title, services, onDone }: ReorderProps): ReactNode {
  const { t } = useLingui();
  const [order, setOrder] = useState(services);
  const [save, { isLoading, error }] = api.orderServices.useMutation();
  const guarded = useLeaveGuard(order.some(({ id }, index) => id !== services[index]?.id));

  function move(service: Service, to: number) {
    const others = order.filter((other) => other !== service);
    setOrder([...others.slice(0, to), service, ...others.slice(to)]);
  }
  async function finish() {
    const { data } = await save({ ids: order.map(({ id }) => id) });
    if (data) onDone();
  }
  const form = {
    submit: () => void finish(),
    isSubmitting: isLoading,
    error: error ? describeError(error) : undefined,
  };

  return (
    <Screen
      title={title}
      subtitle={t`Clients see them in this order.`}
      back={guarded(onDone)}
      footer={<SaveBar form={form} label={t`Save the order`} />}
    >
      <Ruled>
        {order.map((service, index) => {
          const { name } = service;
          return (
            <Row key={service.id} gap="xs" justify="space-between">
              <Text strong style={{ paddingVertical: space.md }}>
                {name}
              </Text>
              <Row>
                <IconButton
                  icon={ArrowUp}
                  label={t`Move up: ${name}`}
                  disabled={index === 0}
                  onPress={() => move(service, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={t`Move down: ${name}`}
                  disabled={index === order.length - 1}
                  onPress={() => move(service, index + 1)}
                />
              </Row>
            </Row>
          );
        })}
      </Ruled>
    </Screen>
  );
}
