import type { ReactNode } from 'react';
import type { Scan } from '../scan';
import type { Extraction } from '../scanSlice';
import type { PageCapture } from '../usePageCapture';
import { CaptureFailureCard } from './CaptureFailureCard';
import { CaptureProgress } from './CaptureProgress';
import { ExtractionProgress } from './ExtractionProgress';
import { IncompleteExtraction } from './IncompleteExtraction';
import { ScanOptions } from './ScanOptions';
import { SelectedPage } from './SelectedPage';

interface ScanContentProps {
  scan: Scan;
  extraction: Extraction | null;
  selectedPageIndex: number;
  capture: PageCapture;
}

export function ScanContent({
  scan,
  extraction,
  selectedPageIndex,
  capture,
}: ScanContentProps): ReactNode {
  if (scan.pendingCapture) {
    return <CaptureProgress />;
  }
  if (capture.failure) {
    return (
      <CaptureFailureCard
        {...capture.failure}
        onCapture={capture.startCapture}
        onDismiss={capture.dismissFailure}
      />
    );
  }
  if (scan.pages.length === 0) {
    return <ScanOptions onCapture={capture.startCapture} />;
  }
  if (!extraction) {
    return <SelectedPage scan={scan} index={selectedPageIndex} />;
  }
  return extraction.status === 'running' ? (
    <ExtractionProgress pages={scan.pages} />
  ) : (
    <IncompleteExtraction scan={scan} />
  );
}
