import { useLingui } from '@lingui/react/macro';
import {
  MAX_CAPTION_LENGTH,
  type OwnPortfolioItem,
  PortfolioDetails,
} from '@tresse/contract/portfolio/schemas';
import type { ReactNode } from 'react';

import { useSkillOptions } from '@/features/providers/skills';
import { api } from '@/platform/api/api';
import { useForm } from '@/platform/forms/use-form';
import { describeError } from '@/platform/i18n/describe-error';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { RadioChips } from '@/ui/chip';
import { useConfirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { joined } from '@/ui/joined';
import { Notice } from '@/ui/notice';
import { SideBySide } from '@/ui/panes';
import { Photo } from '@/ui/photo';
import { Select } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';

interface ItemSheetProps {
  item: OwnPortfolioItem;
  onClose: () => void;
}

export function ItemSheet({ item, onClose }: ItemSheetProps): ReactNode {
  const { t } = useLingui();
  const confirm = useConfirm();
  const { cramped } = useBreakpoint();
  const skills = useSkillOptions();
  const services = api.listServices.useQuery().data?.items ?? [];
  const [describe] = api.describePortfolioItem.useMutation();
  const [remove, removal] = api.removePortfolioItem.useMutation();
  const { id, photo, ...details } = item;
  const form = useForm({
    schema: PortfolioDetails,
    defaultValues: details,
    async onSubmit(changed) {
      await describe({ id, ...changed }).unwrap();
      onClose();
    },
  });
  const close = form.guarded(onClose);

  async function askAndRemove() {
    const sure = await confirm({
      title: t`Delete this photo?`,
      message: t`It will be removed from your profile for good.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (sure && !(await remove({ id })).error) onClose();
  }

  const failure = removal.error ? describeError(removal.error) : form.error;
  return (
    <Sheet
      open
      title={t`Edit photo`}
      onClose={close}
      footer={
        <>
          {failure && <Notice tone="danger" message={failure} />}
          <SideBySide>
            <Button
              variant="quietDanger"
              label={t`Delete`}
              busy={removal.isLoading}
              onPress={askAndRemove}
            />
            <Button label={t`Save`} busy={form.isSubmitting} onPress={form.submit} />
          </SideBySide>
        </>
      }
    >
      {!photo && (
        <Notice
          tone="caution"
          message={t`Our curators have hidden this photo, so no one sees it. Delete it to make room for another.`}
        />
      )}
      <Stack gap="lg" style={!cramped && { flexDirection: 'row', alignItems: 'flex-start' }}>
        {photo && <Photo fixed photo={photo} alt="" width={104} />}
        <Stack grow={!cramped}>
          <Field
            multiline
            label={t`Caption`}
            placeholder={t`Medium knotless, waist length`}
            limit={MAX_CAPTION_LENGTH}
            {...form.field('caption')}
          />
        </Stack>
      </Stack>
      <RadioChips
        label={t`What it shows`}
        options={skills}
        value={form.values.skill}
        onChange={(skill) => form.set('skill', skill)}
      />
      <Select
        label={t`Linked service`}
        hint={t`Adds “Book this look” to the photo.`}
        options={[
          { value: null, label: t`No service` },
          ...services
            .filter((service) => service.active || service.id === item.serviceId)
            .map((service) => ({
              value: service.id,
              label: joined(service.name, !service.active && t`Service archived`),
            })),
        ]}
        value={form.values.serviceId}
        onChange={(serviceId) => form.set('serviceId', serviceId)}
      />
    </Sheet>
  );
}
