import { useLingui } from '@lingui/react/macro';
import { Handle, type OwnProvider } from '@tresse/contract/providers/schemas';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { serverAddress } from '@/platform/api/server-address';
import { useForm } from '@/platform/forms/use-form';
import { useConfig } from '@/platform/public-config';
import { useMe } from '@/platform/session/session';
import { copyText } from '@/platform/sharing/clipboard';
import { saveFile } from '@/platform/sharing/save-file';
import { shareLink } from '@/platform/sharing/share-link';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { QrCode, qrCodeFile } from './qr-code';
import { useStudioHome, WithOwnProvider } from './with-own-provider';

export function ShareScreen(): ReactNode {
  const { t } = useLingui();
  const frame = { title: t`My link`, back: useStudioHome() };
  const status = useMe()?.providerStatus;
  const notYet =
    status === 'suspended'
      ? t`Your link doesn’t work while your account is suspended.`
      : t`Your link will work for clients once your profile is approved.`;
  return (
    <WithOwnProvider {...frame}>
      {(provider) => (
        <Screen {...frame} width="form">
          {status !== 'approved' && <Notice message={notYet} />}
          <LinkCard provider={provider} />
          <HandleForm handle={provider.handle} />
        </Screen>
      )}
    </WithOwnProvider>
  );
}

function LinkCard({ provider: { id, handle } }: { provider: OwnProvider }) {
  const { t } = useLingui();
  const toast = useToast();
  const name = useMe()?.displayName ?? '';
  const site = useConfig()?.publicUrl ?? serverAddress();
  const link = `${site}/stylists/${handle}`;
  // A printed code must outlive a change of handle.
  const lastingLink = `${site}/stylists/${id}`;

  async function copy() {
    toast((await copyText(link)) ? t`Link copied.` : t`Could not copy. Select the link instead.`);
  }
  async function share() {
    if ((await shareLink(link, name)) === 'copied') toast(t`Link copied.`);
  }
  async function saveCode() {
    try {
      await saveFile(qrCodeFile(lastingLink), `${handle}.svg`, 'image/svg+xml');
    } catch {
      toast(t`Could not save the QR code.`);
    }
  }

  return (
    <Stack gap="md">
      <Card padding="xl" style={{ alignItems: 'center' }}>
        <QrCode text={lastingLink} label={t`QR code of your profile`} />
        <Stack gap="xxs" style={{ alignSelf: 'stretch' }}>
          <Text variant="heading" align="center" maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          <Text variant="small" muted align="center" selectable>
            {link.replace(/^https:\/\//, '')}
          </Text>
        </Stack>
      </Card>
      <Text variant="small" muted align="center">
        {t`Put it in your Instagram bio or on WhatsApp. It opens your profile with no account and nothing to install.`}
      </Text>
      <Row wrap gap="sm">
        <Button style={{ flexGrow: 1 }} icon={Copy} label={t`Copy`} onPress={() => void copy()} />
        <Button
          variant="secondary"
          style={{ flexGrow: 1 }}
          icon={Share}
          label={t`Share`}
          onPress={() => void share()}
        />
      </Row>
      <Button
        variant="quiet"
        icon={Download}
        label={t`Save the QR code to print`}
        onPress={() => void saveCode()}
      />
    </Stack>
  );
}

/** A name as it is spelt, or as it stands on Instagram. */
const asHandle = (typed: string) =>
  typed
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[@'’]/g, '')
    .replace(/[\s_.-]+/g, '-');

function HandleForm({ handle }: { handle: string }) {
  const { t } = useLingui();
  const toast = useToast();
  const confirm = useConfirm();
  const [save] = api.saveHandle.useMutation();
  const form = useForm({
    schema: v.object({ handle: Handle }),
    defaultValues: { handle },
    async onSubmit(chosen) {
      await save(chosen).unwrap();
      toast(t`Link changed.`);
    },
  });
  const field = form.field('handle');

  async function change() {
    const isSure =
      !v.is(Handle, field.value) ||
      (await confirm({
        title: t`Change your link?`,
        message: t`The old one will stop working, so update your bio. Your QR code stays valid.`,
        confirmLabel: t`Change my link`,
      }));
    if (isSure) form.submit();
  }

  return (
    <Section title={t`Choose your link`}>
      <Field
        label={t`End of the link`}
        hint={t`Use letters, digits and hyphens, with no accents.`}
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
        onChangeText={(typed) => field.onChangeText(asHandle(typed))}
      />
      {form.error ? <Notice tone="danger" message={form.error} /> : null}
      <Button
        variant="secondary"
        label={t`Change my link`}
        disabled={field.value.toLowerCase() === handle}
        busy={form.isSubmitting}
        onPress={() => void change()}
      />
    </Section>
  );
}
