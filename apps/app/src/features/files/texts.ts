import type { FileErrorCode } from '@sis/contract/files';
import { defineTexts } from '../../i18n/define-texts.ts';
import { addErrorTexts } from '../../i18n/error-texts.ts';

export const useFileTexts = defineTexts('files', {
  document: { cs: 'Vybrat soubor', sk: 'Vybrať súbor', en: 'Choose a file' },
  photoLibrary: { cs: 'Vybrat fotku', sk: 'Vybrať fotku', en: 'Choose a photo' },
  camera: { cs: 'Vyfotit', sk: 'Odfotiť', en: 'Take a photo' },
  uploading: {
    cs: 'Nahrávání… {{percent}} %',
    sk: 'Nahráva sa… {{percent}} %',
    en: 'Uploading… {{percent}}%',
  },
  waitingForUpload: {
    cs: 'Čeká se na nahrání souboru',
    sk: 'Čaká sa na nahratie súboru',
    en: 'Waiting for the upload',
  },
  cancelUpload: { cs: 'Zrušit nahrávání', sk: 'Zrušiť nahrávanie', en: 'Cancel the upload' },
  downloading: { cs: 'Stahování', sk: 'Sťahuje sa', en: 'Downloading' },
  download: { cs: 'Stáhnout {{name}}', sk: 'Stiahnuť {{name}}', en: 'Download {{name}}' },
  remove: { cs: 'Odebrat {{name}}', sk: 'Odobrať {{name}}', en: 'Remove {{name}}' },
  sizeLimit: {
    cs: 'Nejvýše {{megabytes}} MB',
    sk: 'Najviac {{megabytes}} MB',
    en: 'Up to {{megabytes}} MB',
  },
});

addErrorTexts<FileErrorCode | 'camera_denied'>({
  file_empty: { cs: 'Soubor je prázdný.', sk: 'Súbor je prázdny.', en: 'The file is empty.' },
  upload_interrupted: {
    cs: 'Nahrávání se přerušilo. Zkuste to znovu.',
    sk: 'Nahrávanie sa prerušilo. Skúste to znova.',
    en: 'The upload was interrupted. Try again.',
  },
  upload_quota_exceeded: {
    cs: 'Dnes už jste nahráli příliš mnoho dat. Zkuste to zítra.',
    sk: 'Dnes ste už nahrali priveľa dát. Skúste to zajtra.',
    en: 'You have uploaded too much today. Try again tomorrow.',
  },
  camera_denied: {
    cs: 'Povolte aplikaci fotoaparát v nastavení telefonu.',
    sk: 'Povoľte aplikácii fotoaparát v nastaveniach telefónu.',
    en: "Allow the camera in your phone's settings.",
  },
});
