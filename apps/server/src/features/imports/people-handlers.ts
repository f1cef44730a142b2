import { confirmPeopleImport, previewPeopleFile } from '@sis/contract/imports';
import { type Input, type Output, ROLES } from '@sis/contract/route';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { catchRefusal } from './import-error.ts';
import { parsePeopleUpload } from './parse-uploads.ts';
import { importPeople } from './people/import-people.ts';
import { serializeNotice } from './serialize-notice.ts';

async function runPeopleImport(
  context: ActorContext,
  { fileId, corrections, ...options }: Input<typeof previewPeopleFile> & { isPreview: boolean },
): Promise<Output<typeof previewPeopleFile>> {
  const parsed = await parsePeopleUpload(context, fileId, corrections);
  const { value: summary, refusal } = parsed.refusal
    ? parsed
    : await catchRefusal(() => importPeople(context, parsed.value, options));
  return {
    sheets: parsed.sheets,
    refusal: refusal && serializeNotice(refusal),
    summary: summary && {
      ...summary,
      leftOut: summary.leftOut.map(serializeNotice),
      warnings: summary.warnings.map(serializeNotice),
    },
  };
}

export const previewPeopleFileHandler = defineHandler(previewPeopleFile, (input, context) =>
  runPeopleImport(context, { ...input, isPreview: true }),
);

export const confirmPeopleImportHandler = defineHandler(
  confirmPeopleImport,
  async (input, context) => {
    const result = await runPeopleImport(context, { ...input, isPreview: false });
    if (result.summary) {
      await publishRefetchHint(context, confirmPeopleImport.topics, { roles: ROLES });
    }
    return result;
  },
);
