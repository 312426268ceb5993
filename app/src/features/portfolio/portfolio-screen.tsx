import { useLingui } from '@lingui/react/macro';
import { MAX_PORTFOLIO_ITEMS } from '@tresse/contract/portfolio/schemas';
import type { Skill } from '@tresse/contract/primitives';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { PicturePicker } from '@/features/photos/picture-picker';
import { useUploads } from '@/features/photos/use-uploads';
import { useSkillNames } from '@/features/providers/skills';
import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { useLeaveGuard } from '@/platform/forms/use-leave-guard';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { RadioChips } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';

import { ItemSheet } from './item-sheet';
import { GridSkeleton, PortfolioGrid, ReorderGrid } from './portfolio-grid';
import { UploadStatus } from './upload-status';
import { useAddItem } from './use-add-item';

export function PortfolioScreen(): ReactNode {
  const { t } = useLingui();
  const { medium } = useBreakpoint();
  const online = useOnline();
  const skillNames = useSkillNames();
  const query = api.listPortfolio.useQuery();
  const profile = api.getOwnProvider.useQuery();
  const skills = profile.data?.skills;
  const addItem = useAddItem();
  const [chosenSkill, setChosenSkill] = useState<Skill>();
  const [reordering, setReordering] = useState(false);
  const [openedId, setOpenedId] = useState<string>();

  const items = query.data?.items ?? [];
  const skill = chosenSkill ?? skills?.[0] ?? 'other';
  const uploads = useUploads({
    max: MAX_PORTFOLIO_ITEMS - items.length,
    onUploaded: (photo) => addItem(photo.id, skill),
  });
  useLeaveGuard(uploads.items.length > 0);

  const count = items.length;
  const opened = items.find(({ id }) => id === openedId);
  const full = uploads.room === 0 && t`Your portfolio is full. Delete a photo to add another.`;
  const addButton = (
    <PicturePicker max={uploads.room} onPicked={uploads.add}>
      {(open) => (
        <Button
          icon={ImagePlus}
          label={t`Add photos`}
          disabled={online ? full || profile.isLoading : t`You’re offline.`}
          onPress={open}
        />
      )}
    </PicturePicker>
  );

  return (
    <Screen
      width="wide"
      title={t`Portfolio`}
      subtitle={count > 0 ? t`${count} of ${MAX_PORTFOLIO_ITEMS} photos` : undefined}
      back="/dashboard"
      onRefresh={query.refetch}
      actions={
        count > 1 &&
        uploads.items.length === 0 &&
        !reordering && (
          <Button compact variant="quiet" label={t`Reorder`} onPress={() => setReordering(true)} />
        )
      }
      footer={
        query.data && (
          <Stack gap="sm" align={medium ? 'flex-end' : 'stretch'}>
            {uploads.items.length > 0 && (
              <Stack style={{ alignSelf: 'stretch' }}>
                <UploadStatus uploads={uploads} />
              </Stack>
            )}
            {reordering ? (
              <Button label={t`Done`} onPress={() => setReordering(false)} />
            ) : (
              addButton
            )}
          </Stack>
        )
      }
    >
      {!reordering && (
        <Notice
          icon={Users}
          message={t`These photos are public. Get the consent of each person pictured, or of a parent for a child.`}
        />
      )}
      {!reordering && skills && skills.length > 1 && (
        <RadioChips
          label={t`Speciality of the photos you add`}
          options={skills.map((value) => ({ value, label: skillNames[value] }))}
          value={skill}
          onChange={setChosenSkill}
        />
      )}
      <QueryView
        query={query}
        loading={<GridSkeleton />}
        failed={t`Could not load your portfolio`}
        empty={{
          when: () => count + uploads.items.length === 0,
          view: (
            <EmptyState
              icon={Images}
              title={t`Show your work`}
              message={t`Clients choose with their eyes. Start with three finished styles, in daylight.`}
            />
          ),
        }}
      >
        {() =>
          reordering ? (
            <ReorderGrid items={items} />
          ) : (
            <PortfolioGrid items={items} uploads={uploads} onOpen={setOpenedId} />
          )
        }
      </QueryView>
      {opened && <ItemSheet item={opened} onClose={() => setOpenedId(undefined)} />}
    </Screen>
  );
}
