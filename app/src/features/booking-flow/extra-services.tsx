import { useLingui } from '@lingui/react/macro';
import { type Extra, MAX_EXTRAS } from '@tresse/contract/services/extras';
import type { Service } from '@tresse/contract/services/schemas';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { useForWhom } from '@/features/bookings/use-summary';
import { ServiceRow } from '@/features/profile/service-row';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { VariantChoice } from './variant-choice';

interface Menu {
  services: Service[];
  currency: string;
  onAdd: (id: string) => void;
}

interface ExtraServicesProps extends Menu {
  extras: (Extra & { forName?: string })[];
  onRemove: (index: number) => void;
}

/** The further services of a visit, and the way to add one. */
export function ExtraServices({ extras, onRemove, ...menu }: ExtraServicesProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const forWhom = useForWhom();
  const removal = (serviceName: string) => t`Remove ${serviceName}`;
  return (
    <Stack>
      {extras.map(
        ({ serviceName, variantName, durationMin, priceCents, forName = null }, index) => (
          <ListRow
            key={index}
            strong
            title={joined(`+ ${serviceName}`, forWhom({ forName }))}
            subtitle={joined(
              variantName,
              format.duration(durationMin),
              format.price(priceCents, menu.currency),
            )}
            trailing={
              <IconButton
                icon={X}
                color="inkMuted"
                label={removal(joined(serviceName, variantName, forWhom({ forName })))}
                onPress={() => onRemove(index)}
              />
            }
          />
        ),
      )}
      {extras.length < MAX_EXTRAS && (
        <Row style={{ marginLeft: -space.md }}>
          <Button
            compact
            variant="quiet"
            icon={Plus}
            label={t`Add a person or a service`}
            onPress={() => setAdding(true)}
          />
        </Row>
      )}
      {adding && <MenuSheet {...menu} onClose={() => setAdding(false)} />}
    </Stack>
  );
}

function MenuSheet({ services, currency, onAdd, onClose }: Menu & { onClose: () => void }) {
  const { t } = useLingui();
  const [opened, setOpened] = useState<Service>();
  const [size, setSize] = useState<string>();
  function backToMenu() {
    setOpened(undefined);
    setSize(undefined);
  }
  function add(id: string) {
    onClose();
    onAdd(id);
  }

  return (
    <Sheet
      open
      title={opened?.name ?? t`Add to this visit`}
      page={opened?.id}
      onClose={opened ? backToMenu : onClose}
    >
      {opened ? (
        <VariantChoice
          variants={opened.variants}
          currency={currency}
          value={null}
          size={size}
          onSizeChange={setSize}
          onChange={(variant) => variant && add(variant.id)}
        />
      ) : (
        <>
          <Text
            muted
          >{t`It follows straight on, in the same appointment. Add-ons can be chosen for the first service only.`}</Text>
          <Ruled>
            {services.map((service) => (
              <ServiceRow
                key={service.id}
                service={service}
                currency={currency}
                chevron={service.variants.length > 0}
                onPress={() => (service.variants.length > 0 ? setOpened(service) : add(service.id))}
              />
            ))}
          </Ruled>
        </>
      )}
    </Sheet>
  );
}
