import { defineTexts } from '../../i18n/define-texts.ts';

export const useUpdateTexts = defineTexts('updates', {
  title: { cs: 'Aktualizace aplikace', sk: 'Aktualizácie aplikácie', en: 'App Updates' },
  version: { cs: 'Verze {{version}}', sk: 'Verzia {{version}}', en: 'Version {{version}}' },
  developmentVersion: { cs: 'Vývojová verze', sk: 'Vývojová verzia', en: 'Development version' },
  unchecked: {
    cs: 'Toto sestavení aktualizace nepřijímá.',
    sk: 'Toto zostavenie aktualizácie neprijíma.',
    en: 'This build does not receive updates.',
  },
  checking: {
    cs: 'Hledáme a stahujeme novou verzi…',
    sk: 'Hľadáme a sťahujeme novú verziu…',
    en: 'Looking for a new version…',
  },
  upToDate: {
    cs: 'Máte nejnovější verzi.',
    sk: 'Máte najnovšiu verziu.',
    en: 'You have the latest version.',
  },
  ready: {
    cs: 'Nová verze je stažená.',
    sk: 'Nová verzia je stiahnutá.',
    en: 'A new version is downloaded.',
  },
  failed: {
    cs: 'Kontrola se nezdařila. Zkontrolujte připojení.',
    sk: 'Kontrola sa nepodarila. Skontrolujte pripojenie.',
    en: 'The check failed. Check your connection.',
  },
  readyBadge: { cs: 'Nová verze', sk: 'Nová verzia', en: 'New version' },
  restartShort: { cs: 'Restartovat', sk: 'Reštartovať', en: 'Restart' },
  later: { cs: 'Později', sk: 'Neskôr', en: 'Later' },
  checkNow: { cs: 'Zkontrolovat nyní', sk: 'Skontrolovať teraz', en: 'Check now' },
  restart: { cs: 'Restartovat a použít', sk: 'Reštartovať a použiť', en: 'Restart to apply' },
  explanation: {
    cs: 'Opravy se stahují na pozadí. Aplikace se nikdy nerestartuje sama. Stažená verze se spustí po vašem klepnutí, nebo až aplikaci úplně zavřete a znovu otevřete. Rozepsaná a neodeslaná práce zůstane zachována.',
    sk: 'Opravy sa sťahujú na pozadí. Aplikácia sa nikdy nereštartuje sama. Stiahnutá verzia sa spustí po vašom ťuknutí alebo keď aplikáciu úplne zavriete a znova otvoríte. Rozpísaná a neodoslaná práca zostane zachovaná.',
    en: 'Fixes download in the background. The app never restarts by itself. A downloaded version starts when you tap, or the next time you fully close and open the app. Drafts and unsent work are kept.',
  },
});
