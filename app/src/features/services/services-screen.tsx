import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Service } from '@tresse/contract/services/schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';

import { useStudioHome, WithOwnProvider } from '@/features/providers/with-own-provider';
import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import type { Back } from '@/ui/back-button';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { joined, unbroken } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SideBySide } from '@/ui/panes';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';

import { rangeOf } from './range-of';
import { Reorder } from './reorder';
import { useFit } from './use-fit';

export function ServicesScreen(): ReactNode {
  const { t } = useLingui();
  const frame = { title: t`Services`, back: useStudioHome() };
  return (
    <WithOwnProvider {...frame}>
      {({ currency }) => <Menu {...frame} currency={currency} />}
    </WithOwnProvider>
  );
}

interface MenuProps {
  title: string;
  back: Back;
  currency: string;
}

function Menu({ currency, ...frame }: MenuProps) {
  const { t } = useLingui();
  const menu = api.listServices.useQuery();
  const { longestVisitMin, misfitOf } = useFit();
  const [reordering, setReordering] = useState(false);
  const items = menu.data?.items ?? [];
  const active = items.filter((service) => service.active);
  const archived = items.filter((service) => !service.active);

  if (reordering) {
    return <Reorder title={frame.title} services={active} onDone={() => setReordering(false)} />;
  }
  return (
    <Screen
      {...frame}
      onRefresh={menu.refetch}
      actions={
        active.length > 1 && (
          <Button variant="quiet" compact label={t`Reorder`} onPress={() => setReordering(true)} />
        )
      }
      footer={
        menu.data && (
          <SideBySide>
            <Button variant="secondary" icon={Plus} label={t`Create`} href="/studio/services/new" />
            <Button label={t`Templates`} href="/studio/services/templates" />
          </SideBySide>
        )
      }
    >
      <QueryView
        query={menu}
        loading={<SkeletonRows />}
        failed={t`Could not load your services`}
        empty={{
          when: (data) => data.items.length === 0,
          view: (
            <EmptyState
              icon={Scissors}
              title={t`Your menu is empty`}
              message={t`Pick your styles from our templates and set your prices. It takes two minutes.`}
            />
          ),
        }}
      >
        {() => (
          <>
            {longestVisitMin === 0 && (
              <Notice
                tone="caution"
                message={t`Clients can’t book until your hours leave room for a visit.`}
                action={{ label: t`Set my hours`, href: '/studio/hours' }}
              />
            )}
            <Ruled>
              {active.map((service) => (
                <ServiceRow
                  key={service.id}
                  {...{ service, currency }}
                  misfit={misfitOf([service, ...service.variants])}
                />
              ))}
            </Ruled>
            {archived.length > 0 && (
              <Section title={t`Archived`} hint={t`Hidden from clients. Open one to put it back.`}>
                <Ruled>
                  {archived.map((service) => (
                    <ServiceRow key={service.id} {...{ service, currency }} />
                  ))}
                </Ruled>
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface ServiceRowProps {
  service: Service;
  currency: string;
  misfit?: string;
}

function ServiceRow({ service, currency, misfit }: ServiceRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { variants, addOns } = service;
  const price = format.price(service.priceCents, currency);
  const facts = [
    rangeOf(service, 'durationMin', format.duration),
    variants.length > 0 && plural(variants.length, { one: '# option', other: '# options' }),
    addOns.length > 0 && plural(addOns.length, { one: '# add-on', other: '# add-ons' }),
  ];
  const varies = variants.some(({ priceCents }) => priceCents > service.priceCents);

  return (
    <ListRow
      strong={service.active}
      title={service.name}
      subtitle={joined(...facts.map((fact) => fact && unbroken(fact)))}
      value={varies ? t`From ${price}` : price}
      strongValue={service.active}
      href={`/studio/services/${service.id}`}
    >
      {misfit && <Badge tone="caution" icon={CircleAlert} label={misfit} />}
    </ListRow>
  );
}
