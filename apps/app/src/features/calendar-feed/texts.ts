import { defineTexts } from '../../i18n/define-texts.ts';

export const useFeedTexts = defineTexts('calendarFeed', {
  title: { cs: 'Rozvrh v kalendáři', sk: 'Rozvrh v kalendári', en: 'Timetable in your calendar' },
  summary: {
    cs: 'Google, Apple nebo Outlook',
    sk: 'Google, Apple alebo Outlook',
    en: 'Google, Apple or Outlook',
  },
  introduction: {
    cs: 'Hodiny, změny, písemky a termíny úkolů se samy objeví v kalendáři Google, Apple nebo v Outlooku. Známky ani docházka v něm nejsou.',
    sk: 'Hodiny, zmeny, písomky a termíny úloh sa samy objavia v kalendári Google, Apple alebo v Outlooku. Známky ani dochádzka v ňom nie sú.',
    en: 'Lessons, changes, tests and due dates appear by themselves in Google Calendar, Apple Calendar or Outlook. Grades and attendance do not.',
  },
  delayNotice: {
    cs: 'Některé kalendáře se obnovují jen jednou denně. Změny na poslední chvíli najdete v aplikaci.',
    sk: 'Niektoré kalendáre sa obnovujú len raz denne. Zmeny na poslednú chvíľu nájdete v aplikácii.',
    en: 'Some calendars refresh only once a day. Look in the app for last-minute changes.',
  },
  on: { cs: 'Zapnuto', sk: 'Zapnuté', en: 'On' },
  off: { cs: 'Vypnuto', sk: 'Vypnuté', en: 'Off' },
  create: {
    cs: 'Vytvořit soukromou adresu',
    sk: 'Vytvoriť súkromnú adresu',
    en: 'Create a private address',
  },
  shownOnce: {
    cs: 'Adresa se zobrazí jen teď. Kdo ji zná, vidí rozvrh, proto ji nikde nezveřejňujte.',
    sk: 'Adresa sa zobrazí len teraz. Kto ju pozná, vidí rozvrh, preto ju nikde nezverejňujte.',
    en: 'The address is shown only now. Anyone who has it can see the timetable, so keep it private.',
  },
  instructions: {
    cs: 'Kalendář Google: na počítači zvolte Další kalendáře › Pomocí adresy URL a adresu vložte.',
    sk: 'Kalendár Google: na počítači zvoľte Ďalšie kalendáre › Z webovej adresy a adresu vložte.',
    en: 'Google Calendar: on a computer, choose Other calendars › From URL and paste the address.',
  },
  createdOn: {
    cs: 'Adresa byla vytvořena {{date}}. Změnou hesla přestane platit.',
    sk: 'Adresa bola vytvorená {{date}}. Zmenou hesla prestane platiť.',
    en: 'The address was created on {{date}}. It stops working when your password changes.',
  },
  subscribe: { cs: 'Přidat do kalendáře', sk: 'Pridať do kalendára', en: 'Add to calendar' },
  noCalendarApp: {
    cs: 'Kalendář se nepodařilo otevřít. Zkopírujte adresu a vložte ji do něj.',
    sk: 'Kalendár sa nepodarilo otvoriť. Skopírujte adresu a vložte ju doň.',
    en: 'No calendar could be opened. Copy the address and paste it there.',
  },
  copy: { cs: 'Kopírovat adresu', sk: 'Kopírovať adresu', en: 'Copy the address' },
  copied: { cs: 'Adresa je zkopírovaná', sk: 'Adresa je skopírovaná', en: 'Address copied' },
  replace: { cs: 'Nová adresa', sk: 'Nová adresa', en: 'New address' },
  revoke: { cs: 'Vypnout', sk: 'Vypnúť', en: 'Turn off' },
  revokeMessage: {
    cs: 'Dosavadní adresa přestane platit a kalendáře, které ji používají, se už neobnoví.',
    sk: 'Doterajšia adresa prestane platiť a kalendáre, ktoré ju používajú, sa už neobnovia.',
    en: 'The current address stops working, and calendars that use it no longer refresh.',
  },
});
