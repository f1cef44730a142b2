import type { PrivacyErrorCode } from '@sis/contract/privacy';
import { defineTexts } from '../../i18n/define-texts.ts';
import { addErrorTexts } from '../../i18n/error-texts.ts';

export const usePrivacyTexts = defineTexts('privacy', {
  responsibility: {
    cs: 'Kdo za údaje odpovídá',
    sk: 'Kto za údaje zodpovedá',
    en: 'Who is responsible for your data',
  },
  controller: {
    cs: 'Správce osobních údajů. Určuje, jaké údaje se vedou a proč. Na školu se obracejte s dotazy, opravami a námitkami.',
    sk: 'Prevádzkovateľ osobných údajov. Určuje, aké údaje sa vedú a prečo. Na školu sa obracajte s otázkami, opravami a námietkami.',
    en: 'The data controller. It decides which data is kept and why. Contact the school with questions, corrections and objections.',
  },
  unnamedOperator: {
    cs: 'Provozovatel aplikace',
    sk: 'Poskytovateľ aplikácie',
    en: 'The operator of the app',
  },
  processor: {
    cs: 'Zpracovatel. Údaje ukládá a zpracovává jen podle pokynů školy.',
    sk: 'Sprostredkovateľ. Údaje ukladá a spracúva len podľa pokynov školy.',
    en: "The data processor. It stores and processes data only on the school's instructions.",
  },
  noTracking: {
    cs: 'Bez reklam a sledování',
    sk: 'Bez reklám a sledovania',
    en: 'No advertising or tracking',
  },
  noTrackingHint: {
    cs: 'Aplikace neobsahuje žádný analytický ani reklamní kód.',
    sk: 'Aplikácia neobsahuje žiadny analytický ani reklamný kód.',
    en: 'The app contains no analytics or advertising code.',
  },
  ownData: { cs: 'Vaše údaje', sk: 'Vaše údaje', en: 'Your data' },
  studentData: {
    cs: 'Osobní údaje, známky, absence, omluvenky, vysvědčení, zprávy a odevzdané soubory.',
    sk: 'Osobné údaje, známky, absencie, ospravedlnenky, vysvedčenia, správy a odovzdané súbory.',
    en: 'Personal details, grades, absences, excuses, report cards, messages and submitted files.',
  },
  parentData: {
    cs: 'Vaše osobní údaje, zprávy a soubory. K tomu známky, absence, omluvenky a vysvědčení vašich dětí.',
    sk: 'Vaše osobné údaje, správy a súbory. K tomu známky, absencie, ospravedlnenky a vysvedčenia vašich detí.',
    en: "Your personal details, messages and files, and your children's grades, absences, excuses and report cards.",
  },
  staffData: {
    cs: 'Osobní údaje, výuka, suplování, zprávy a nahrané soubory.',
    sk: 'Osobné údaje, výučba, suplovanie, správy a nahrané súbory.',
    en: 'Personal details, teaching, cover, messages and uploaded files.',
  },
  downloadHint: {
    cs: 'Stažený ZIP rozbalte a otevřete soubor index.html.',
    sk: 'Stiahnutý ZIP rozbaľte a otvorte súbor index.html.',
    en: 'Unpack the downloaded ZIP and open index.html.',
  },
  download: { cs: 'Stáhnout moje údaje', sk: 'Stiahnuť moje údaje', en: 'Download my data' },
  deletion: { cs: 'Smazání účtu', sk: 'Vymazanie účtu', en: 'Account deletion' },
  deletedData: { cs: 'Co se smaže', sk: 'Čo sa vymaže', en: 'What is deleted' },
  deletedDataHint: {
    cs: 'Přihlášení a e-mail, přístup ze všech zařízení, oznámení, odeslané zprávy a odběr kalendáře.',
    sk: 'Prihlásenie a e-mail, prístup zo všetkých zariadení, oznámenia, odoslané správy a odber kalendára.',
    en: 'Sign-in and e-mail address, access from all devices, notifications, sent messages and the calendar feed.',
  },
  retainedData: { cs: 'Co zůstane', sk: 'Čo zostane', en: 'What stays' },
  retainedDataHint: {
    cs: 'Školní dokumentace: jméno a datum narození, známky, docházka, omluvenky, odevzdané úkoly, třídní kniha a vysvědčení.',
    sk: 'Školská dokumentácia: meno a dátum narodenia, známky, dochádzka, ospravedlnenky, odovzdané úlohy, triedna kniha a vysvedčenia.',
    en: "The school's records: name and date of birth, grades, attendance, excuses, submitted work, the class book and report cards.",
  },
  profileScope: {
    cs: 'Žádost se týká jen tohoto profilu ({{profile}}). Účet zanikne s posledním profilem.',
    sk: 'Žiadosť sa týka len tohto profilu ({{profile}}). Účet zanikne s posledným profilom.',
    en: 'The request is for this profile only ({{profile}}). The account goes with its last profile.',
  },
  request: {
    cs: 'Požádat o smazání účtu',
    sk: 'Požiadať o vymazanie účtu',
    en: 'Request account deletion',
  },
  sendRequest: { cs: 'Odeslat žádost', sk: 'Odoslať žiadosť', en: 'Send request' },
  requestMessage: {
    cs: 'O žádosti rozhodne vedení školy a do té doby ji můžete vzít zpět. Po schválení se do tohoto profilu už nepřihlásíte, proto si údaje stáhněte předem. Známky, docházka a vysvědčení zůstanou škole.',
    sk: 'O žiadosti rozhodne vedenie školy a dovtedy ju môžete vziať späť. Po schválení sa do tohto profilu už neprihlásite, preto si údaje stiahnite vopred. Známky, dochádzka a vysvedčenia zostanú škole.',
    en: 'Management decides, and until then you can withdraw the request. After approval you cannot sign in to this profile, so download your data first. Grades, attendance and report cards stay with the school.',
  },
  pendingTitle: {
    cs: 'Žádost čeká na vedení školy',
    sk: 'Žiadosť čaká na vedenie školy',
    en: 'Your request is with management',
  },
  pendingMessage: {
    cs: 'Odesláno {{date}}. Do rozhodnutí účet funguje jako dřív.',
    sk: 'Odoslané {{date}}. Do rozhodnutia účet funguje ako predtým.',
    en: 'Sent on {{date}}. Your account works as before until it is decided.',
  },
  withdraw: { cs: 'Vzít žádost zpět', sk: 'Vziať žiadosť späť', en: 'Withdraw request' },
  rejectedTitle: {
    cs: 'Žádost z {{date}} byla zamítnuta',
    sk: 'Žiadosť z {{date}} bola zamietnutá',
    en: 'Your request of {{date}} was rejected',
  },
  requests: {
    cs: 'Žádosti o smazání účtu',
    sk: 'Žiadosti o vymazanie účtu',
    en: 'Deletion requests',
  },
  pendingRequests: {
    cs: 'Čekající žádosti o smazání účtu',
    sk: 'Čakajúce žiadosti o vymazanie účtu',
    en: 'Pending deletion requests',
  },
  decidedRequests: { cs: 'Vyřízené', sk: 'Vybavené', en: 'Decided' },
  noRequests: {
    cs: 'Žádná žádost nečeká',
    sk: 'Žiadna žiadosť nečaká',
    en: 'No request is waiting',
  },
  noRequestsHint: {
    cs: 'Když někdo v Nastavení požádá o smazání účtu, dostanete oznámení.',
    sk: 'Keď niekto v Nastaveniach požiada o vymazanie účtu, dostanete oznámenie.',
    en: 'You are notified when someone asks in Settings for their account to be deleted.',
  },
  name: { cs: 'Jméno', sk: 'Meno', en: 'Name' },
  role: { cs: 'Role', sk: 'Rola', en: 'Role' },
  requestDate: { cs: 'Podáno', sk: 'Podané', en: 'Requested' },
  state: { cs: 'Stav', sk: 'Stav', en: 'State' },
  pending: { cs: 'Čeká', sk: 'Čaká', en: 'Pending' },
  approved: { cs: 'Smazáno', sk: 'Vymazané', en: 'Deleted' },
  rejected: { cs: 'Zamítnuto', sk: 'Zamietnuté', en: 'Rejected' },
  staysListed: {
    cs: '{{name}} do školy dál patří, a tak zůstane ve třídách a v rozvrhu, jen bez účtu.',
    sk: '{{name}} do školy naďalej patrí, a tak zostane v triedach a v rozvrhu, len bez účtu.',
    en: '{{name}} is still at the school and stays in classes and the timetable, without an account.',
  },
  becomesFormer: {
    cs: '{{name}} se přesune mezi bývalé a vazby mezi rodičem a dítětem skončí.',
    sk: '{{name}} sa presunie medzi bývalých a väzby medzi rodičom a dieťaťom sa skončia.',
    en: '{{name}} moves to former people, and any links between parent and child end.',
  },
  approve: { cs: 'Smazat účet', sk: 'Vymazať účet', en: 'Delete account' },
  confirmApproval: { cs: 'Smazat natrvalo', sk: 'Vymazať natrvalo', en: 'Delete permanently' },
  approveMessage: {
    cs: '{{name}} ihned ztratí přístup a odeslané zprávy zmizí. Nelze to vrátit.',
    sk: '{{name}} ihneď stratí prístup a odoslané správy zmiznú. Nedá sa to vrátiť.',
    en: '{{name}} loses access at once and their sent messages disappear. This cannot be undone.',
  },
  reject: { cs: 'Zamítnout', sk: 'Zamietnuť', en: 'Reject' },
  confirmRejection: { cs: 'Odeslat zamítnutí', sk: 'Odoslať zamietnutie', en: 'Send rejection' },
  reason: { cs: 'Důvod zamítnutí', sk: 'Dôvod zamietnutia', en: 'Reason for rejection' },
  reasonHint: {
    cs: 'Žadatel si ho přečte v oznámení.',
    sk: 'Žiadateľ si ho prečíta v oznámení.',
    en: 'The person reads it in a notification.',
  },
});

addErrorTexts<PrivacyErrorCode>({
  deletion_not_pending: {
    cs: 'Tato žádost už je vyřízená nebo byla vzata zpět.',
    sk: 'Táto žiadosť už je vybavená alebo bola vzatá späť.',
    en: 'This request has already been decided or withdrawn.',
  },
});
