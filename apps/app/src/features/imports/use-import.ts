import type { Notice } from '@sis/contract/imports';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../ui/toast.tsx';

const PREVIEW_DEBOUNCE_MS = 300;

interface ImportResponse<Summary> {
  refusal: Notice | null;
  summary: Summary | null;
}

interface ImportRequests<Input, Summary, Preview> {
  requestPreview: (input: Input) => Promise<Preview>;
  requestImport: (input: Input) => Promise<ImportResponse<Summary>>;
}

export interface ImportState<Summary, Preview = ImportResponse<Summary>> {
  /** The latest preview, which stays while the next one loads. */
  preview: Preview | undefined;
  /** True if `preview` belongs to the current input. */
  isCurrent: boolean;
  previewError: unknown;
  retryPreview: () => void;
  confirmImport: () => Promise<void>;
  isImporting: boolean;
  /** Set once the import is saved. */
  result: Summary | undefined;
}

/** Previews `input` whenever its identity changes, and imports it on request. Null is invalid input. */
export function useImport<Input, Summary, Preview extends ImportResponse<Summary>>(
  input: Input | null,
  { requestPreview, requestImport }: ImportRequests<Input, Summary, Preview>,
): ImportState<Summary, Preview> {
  const [latest, setLatest] = useState<{ input: Input; preview: Preview }>();
  const [failure, setFailure] = useState<{ input: Input; error: unknown }>();
  const [isImporting, setIsImporting] = useState(false);
  const [result, setResult] = useState<Summary>();
  const previewError = failure?.input === input ? failure.error : undefined;

  useEffect(() => {
    if (input === null || previewError) {
      return;
    }
    let isSuperseded = false;
    const timer = setTimeout(() => {
      requestPreview(input).then(
        (preview) => isSuperseded || setLatest({ input, preview }),
        (error: unknown) => isSuperseded || setFailure({ input, error }),
      );
    }, PREVIEW_DEBOUNCE_MS);
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [input, previewError, requestPreview]);

  async function confirmImport(): Promise<void> {
    if (!latest) {
      return;
    }
    setIsImporting(true);
    try {
      const response = await requestImport(latest.input);
      // The school can have changed since the preview, so the response replaces its outcome.
      setLatest({ ...latest, preview: { ...latest.preview, ...response } });
      setResult(response.summary ?? undefined);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsImporting(false);
    }
  }

  return {
    preview: latest?.preview,
    isCurrent: latest?.input === input,
    previewError,
    retryPreview: () => setFailure(undefined),
    confirmImport,
    isImporting,
    result,
  };
}
