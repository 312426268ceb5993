import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = title && title !== 'Tresse' ? `${title} · Tresse` : 'Tresse';
    }, [title]),
  );
}
