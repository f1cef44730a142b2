import { parseFamilyNames, parseNames, type Vocabulary } from './profile.ts';

export const czechVocabulary: Vocabulary = {
  childNames: {
    female: parseNames(`
      Eliška Tereza Anna Adéla Natálie Karolína Viktorie Ema Kristýna Barbora Sofie Lucie Nela
      Veronika Klára Julie Laura Kateřina Marie Anežka Zuzana Amálie Rozálie Štěpánka Magdaléna`),
    male: parseNames(`
      Jakub Jan Tomáš Adam Matyáš Filip Vojtěch Ondřej Lukáš David Matěj Daniel Šimon Dominik
      Martin Štěpán Antonín Marek Kryštof Václav Tobiáš Mikuláš Vít Jonáš František`),
  },
  adultNames: {
    female: parseNames(`
      Jana Petra Lenka Lucie Kateřina Martina Veronika Hana Eva Michaela Monika Zuzana Markéta
      Alena Ivana Radka Šárka Pavla Andrea Barbora`),
    male: parseNames(`
      Petr Jan Martin Tomáš Jiří Pavel Michal Lukáš David Josef Miroslav Jaroslav Zdeněk Radek
      Roman Milan Karel Aleš Marek Libor`),
  },
  familyNames: parseFamilyNames(`
    Novák/Nováková Svoboda/Svobodová Novotný/Novotná Dvořák/Dvořáková Černý/Černá
    Procházka/Procházková Kučera/Kučerová Veselý/Veselá Horák/Horáková Němec/Němcová
    Pokorný/Pokorná Pospíšil/Pospíšilová Hájek/Hájková Jelínek/Jelínková Král/Králová
    Růžička/Růžičková Beneš/Benešová Fiala/Fialová Sedláček/Sedláčková Doležal/Doležalová
    Zeman/Zemanová Kolář/Kolářová Navrátil/Navrátilová Čermák/Čermáková Vaněk/Vaňková
    Urban/Urbanová Blažek/Blažková Kříž/Křížová Kovář/Kovářová Kratochvíl/Kratochvílová
    Bartoš/Bartošová Vlček/Vlčková Polák/Poláková Musil/Musilová Kopecký/Kopecká Šimek/Šimková
    Konečný/Konečná Malý/Malá Holub/Holubová Čech/Čechová Staněk/Staňková Kadlec/Kadlecová
    Dostál/Dostálová Soukup/Soukupová Šťastný/Šťastná Mareš/Marešová Moravec/Moravcová
    Sýkora/Sýkorová Tichý/Tichá Valenta/Valentová Vávra/Vávrová Matoušek/Matoušková Bláha/Bláhová
    Říha/Říhová Ševčík/Ševčíková Bureš/Burešová Hruška/Hrušková Mašek/Mašková Dušek/Dušková
    Chalupa/Chalupová Žák/Žáková Toman/Tomanová Liška/Lišková Beran/Beranová Havlíček/Havlíčková
    Krejčí Janů Kočí Nguyen Kovalenko`),
  groupNames: { firstHalf: '1. sk.', secondHalf: '2. sk.', female: 'dívky', male: 'chlapci' },
  lessonPhases: ['úvod', 'nové učivo', 'procvičování', 'práce ve skupinách', 'opakování'],
  spareRoomName: 'Knihovna',
  changeNotes: {
    cancelled: 'Vyučující je na exkurzi',
    substitute: 'Vyučující je na školení',
    room: 'V učebně se opravuje osvětlení',
  },
  gradeNotes: {
    good: ['Výborná práce.', 'Pečlivě zpracováno.', 'Velké zlepšení, jen tak dál.'],
    poor: ['Učivo je potřeba zopakovat.', 'Možnost opravy příští týden.', 'Nedokončeno.'],
  },
};
