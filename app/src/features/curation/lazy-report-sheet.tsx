import { type ComponentProps, lazy, type ReactNode, Suspense } from 'react';

// Nothing may import the sheet directly: Metro would move it to the shared chunk, which this
// `import()` does not fetch.
const Sheet = lazy(async () => ({ default: (await import('./report-sheet')).ReportSheet }));

/** Keeps the form library out of the profile, which a stylist's link opens first. */
export function LazyReportSheet(props: ComponentProps<typeof Sheet>): ReactNode {
  return (
    <Suspense>
      <Sheet {...props} />
    </Suspense>
  );
}
