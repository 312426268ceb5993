import type { Messages } from '@lingui/core';

export function mergeCatalogues(files: ReturnType<typeof require.context>): Messages {
  const merged: Messages = {};
  for (const path of files.keys())
    Object.assign(merged, files<{ messages: Messages }>(path).messages);
  return merged;
}
