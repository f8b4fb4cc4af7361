import type { ReactNode } from 'react';
import type { Scan } from '../scan';
import type { Extraction } from '../scanSlice';
import type { PageCapture } from '../usePageCapture';
import { CaptureFailureCard } from './CaptureFailureCard';
import { CaptureProgress } from './CaptureProgress';
import { ExtractionProgress } from './ExtractionProgress';
import { IncompleteExtraction } from './IncompleteExtraction';
import { PageReview } from './PageReview';
import { ScanOptions } from './ScanOptions';

interface ScanContentProps {
  scan: Scan;
  extraction: Extraction | null;
  capture: PageCapture;
}

export function ScanContent({
  scan,
  extraction,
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
    return (
      <PageReview
        scan={scan}
        initialIndex={capture.firstNewPageIndex}
        onCapture={capture.startCapture}
      />
    );
  }
  return extraction.status === 'running' ? (
    <ExtractionProgress pages={scan.pages} />
  ) : (
    <IncompleteExtraction scan={scan} />
  );
}
