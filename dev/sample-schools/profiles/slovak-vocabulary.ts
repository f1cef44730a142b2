import { parseFamilyNames, parseNames, type Vocabulary } from './profile.ts';

export const slovakVocabulary: Vocabulary = {
  childNames: {
    female: parseNames(`
      Sofia Ema Nina Viktória Natália Laura Nela Hana Michaela Kristína Simona Lucia Katarína
      Alexandra Tamara Dominika Barbora Lenka Zuzana Timea Karolína Sára`),
    male: parseNames(`
      Jakub Adam Samuel Michal Tomáš Martin Lukáš Filip Matej Matúš Oliver Šimon Dávid Marek
      Patrik Peter Juraj Richard Andrej Timotej Ľuboš Branislav`),
  },
  adultNames: {
    female: parseNames(`
      Mária Zuzana Katarína Jana Eva Martina Monika Andrea Ľubica Silvia Adriana Gabriela Daniela
      Iveta Miroslava Renáta Alena Soňa`),
    male: parseNames(`
      Peter Ján Jozef Martin Miroslav Milan Juraj Marián Štefan Pavol Róbert Ľubomír Vladimír
      Rastislav Dušan Igor Radovan Stanislav`),
  },
  familyNames: parseFamilyNames(`
    Horváth/Horváthová Kováč/Kováčová Varga/Vargová Tóth/Tóthová Nagy/Nagyová Baláž/Balážová
    Molnár/Molnárová Lukáč/Lukáčová Kováčik/Kováčiková Hudák/Hudáková Polák/Poláková
    Gajdoš/Gajdošová Kollár/Kollárová Oravec/Oravcová Šimko/Šimková Marček/Marčeková
    Kráľ/Kráľová Bielik/Bieliková Ďurica/Ďuricová Chovanec/Chovancová Mikuš/Mikušová
    Ondruš/Ondrušová Pavlík/Pavlíková Sloboda/Slobodová Štefánik/Štefániková Vlk/Vlková
    Záhorský/Záhorská Žiak/Žiaková Čierny/Čierna Hruška/Hrušková Jurčo/Jurčová Krajčí
    Lipták/Liptáková Majerník/Majerníková Benko/Benková Rusnák/Rusnáková Sedlák/Sedláková
    Tkáč/Tkáčová Urban/Urbanová Vrábeľ/Vrábeľová Zelený/Zelená Dubovský/Dubovská
    Ľupták/Ľuptáková Halás/Halásová Fedor/Fedorová Kučera/Kučerová Mráz/Mrázová Blaho/Blahová`),
  groupNames: { firstHalf: '1. sk.', secondHalf: '2. sk.', female: 'dievčatá', male: 'chlapci' },
  lessonPhases: ['úvod', 'nové učivo', 'precvičovanie', 'práca v skupinách', 'opakovanie'],
  spareRoomName: 'Aula',
  changeNotes: {
    cancelled: 'Vyučujúci je na exkurzii',
    substitute: 'Vyučujúci je na školení',
    room: 'V učebni sa opravuje osvetlenie',
  },
  gradeNotes: {
    good: ['Výborná práca.', 'Dôkladne spracované.', 'Veľké zlepšenie, len tak ďalej.'],
    poor: ['Učivo si treba zopakovať.', 'Možnosť opravy budúci týždeň.', 'Nedokončené.'],
  },
};
