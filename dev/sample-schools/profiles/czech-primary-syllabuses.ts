import { parseUnits, type Syllabus } from './profile.ts';

export const czechPrimarySyllabuses: Syllabus[] = [
  {
    code: 'Čj',
    name: 'Český jazyk',
    weeklyHoursByLevel: { 1: 8, 2: 8 },
    units: parseUnits(`
      Hlásky a písmena; Slabiky; Čtení slov; Psaní vět; Krátké a dlouhé samohlásky; Pohádky;
      Čtení s porozuměním; Abeceda`),
  },
  {
    code: 'Čj',
    name: 'Český jazyk',
    weeklyHoursByLevel: { 3: 8, 4: 7, 5: 7 },
    units: parseUnits(`
      Věta a souvětí; Párové souhlásky; Vyjmenovaná slova po B; Vyjmenovaná slova po L;
      Vyjmenovaná slova po M; Slovní druhy; Podstatná jména; Slovesa; Vypravování`),
  },
  {
    code: 'Čj',
    name: 'Český jazyk',
    weeklyHoursByLevel: { 6: 5, 7: 4 },
    units: parseUnits(`
      Ohebné slovní druhy; Slovesný rod; Báje a pověsti; Příslovce; Psaní velkých písmen;
      Charakteristika; Větné členy; Vedlejší věty; Balady`),
  },
  {
    code: 'Čj',
    name: 'Český jazyk',
    weeklyHoursByLevel: { 8: 4, 9: 5 },
    units: parseUnits(`
      Slova přejatá; Slovesný vid; Národní obrození; Souvětí souřadné; Výklad; Interpunkce;
      Úvaha; Literatura 20. století`),
  },
  {
    code: 'M',
    name: 'Matematika',
    weeklyHoursByLevel: { 1: 4, 2: 5 },
    units: parseUnits(`
      Čísla do 10; Porovnávání čísel; Sčítání; Odčítání; Geometrické tvary; Počítání do 20;
      Slovní úlohy`),
  },
  {
    code: 'M',
    name: 'Matematika',
    weeklyHoursByLevel: { 3: 5, 4: 5, 5: 5 },
    units: parseUnits(`
      Násobilka; Písemné sčítání; Přímka a úsečka; Písemné odčítání; Jednotky délky;
      Dělení se zbytkem; Zaokrouhlování; Obvod obrazce`),
  },
  {
    code: 'M',
    name: 'Matematika',
    weeklyHoursByLevel: { 6: 4, 7: 5 },
    units: parseUnits(`
      Desetinná čísla; Zlomky; Shodnost trojúhelníků; Celá čísla; Racionální čísla; Poměr;
      Přímá úměrnost; Procenta; Hranoly`),
  },
  {
    code: 'M',
    name: 'Matematika',
    weeklyHoursByLevel: { 8: 4, 9: 4 },
    units: parseUnits(`
      Mocniny a odmocniny; Pythagorova věta; Výrazy; Lineární rovnice; Kruh a válec;
      Soustavy rovnic; Funkce; Finanční matematika`),
  },
  {
    code: 'Aj',
    name: 'Anglický jazyk',
    weeklyHoursByLevel: { 3: 3, 4: 3, 5: 3 },
    units: parseUnits(`
      Greetings; Colours and numbers; My family; My school; Animals; Food; My day`),
  },
  {
    code: 'Aj',
    name: 'Anglický jazyk',
    weeklyHoursByLevel: { 6: 3, 7: 3, 8: 3, 9: 3 },
    division: 'halves',
    roomNames: ['JAZ 1', 'JAZ 2'],
    units: parseUnits(`
      My life; Past simple; Travelling; Future plans; Comparatives; London; Present perfect;
      Modal verbs`),
  },
  {
    code: 'Nj',
    name: 'Německý jazyk',
    weeklyHoursByLevel: { 7: 2, 8: 2, 9: 2 },
    units: parseUnits(`
      Erste Kontakte; Meine Familie; Schule; Hobbys; Mein Tag; Ferien`),
  },
  {
    code: 'Prv',
    name: 'Prvouka',
    weeklyHoursByLevel: { 1: 2, 2: 2, 3: 2 },
    units: parseUnits(`
      Cesta do školy; Naše obec; Příroda na podzim; Rodina; Lidské tělo; Rostliny; Živočichové`),
  },
  {
    code: 'Vl',
    name: 'Vlastivěda',
    weeklyHoursByLevel: { 4: 2, 5: 2 },
    units: parseUnits(`
      Mapa; Kraje České republiky; Praha; Staré pověsti české; Přemyslovci; Karel IV.`),
  },
  {
    code: 'Přv',
    name: 'Přírodověda',
    weeklyHoursByLevel: { 4: 2, 5: 2 },
    units: parseUnits(`
      Les; Houby; Horniny a nerosty; Sluneční soustava; Louka; U rybníka`),
  },
  {
    code: 'D',
    name: 'Dějepis',
    weeklyHoursByLevel: { 6: 2, 7: 2, 8: 2, 9: 2 },
    units: parseUnits(`
      Raný středověk; Velká Morava; Přemyslovci; Románská kultura; Lucemburkové; Husitství;
      Zámořské objevy`),
  },
  {
    code: 'Z',
    name: 'Zeměpis',
    weeklyHoursByLevel: { 6: 2, 7: 2, 8: 2, 9: 2 },
    units: parseUnits(`
      Afrika; Světový oceán; Severní Amerika; Jižní Amerika; Asie; Austrálie`),
  },
  {
    code: 'Př',
    name: 'Přírodopis',
    weeklyHoursByLevel: { 6: 2, 7: 2, 8: 2, 9: 2 },
    units: parseUnits(`
      Ryby; Obojživelníci; Plazi; Ptáci; Stavba rostlin; Jehličnany; Ekosystémy`),
  },
  {
    code: 'F',
    name: 'Fyzika',
    weeklyHoursByLevel: { 6: 2, 7: 2, 8: 2, 9: 2 },
    roomNames: ['FCH'],
    units: parseUnits(`
      Pohyb tělesa; Rychlost; Síla; Páka a kladka; Tlak v kapalinách; Archimédův zákon; Světlo`),
  },
  {
    code: 'Ch',
    name: 'Chemie',
    weeklyHoursByLevel: { 8: 2, 9: 2 },
    roomNames: ['FCH'],
    units: parseUnits(`
      Vlastnosti látek; Směsi; Stavba atomu; Chemické prvky; Oxidy; Kyseliny a hydroxidy`),
  },
  {
    code: 'Inf',
    name: 'Informatika',
    weeklyHoursByLevel: { 4: 1, 5: 1, 6: 1, 7: 1, 8: 1, 9: 1 },
    roomNames: ['PC'],
    isPractical: true,
    units: parseUnits(`
      Data a kódování; Algoritmy; Programování v blocích; Tabulky; Bezpečně na internetu`),
  },
  {
    code: 'Ov',
    name: 'Občanská výchova',
    weeklyHoursByLevel: { 6: 1, 7: 1, 8: 1, 9: 1 },
    weekPattern: 'odd',
    units: parseUnits(`
      Život mezi lidmi; Kultura; Majetek a peníze; Stát; Lidská práva`),
  },
  {
    code: 'Pč',
    name: 'Pracovní činnosti',
    weeklyHoursByLevel: { 1: 1, 2: 1, 3: 1, 4: 1, 5: 1 },
    isPractical: true,
    units: parseUnits(`
      Práce s papírem; Přírodní materiály; Vánoční ozdoby; Stavebnice; Pěstování rostlin`),
  },
  {
    code: 'Pč',
    name: 'Pracovní činnosti',
    weeklyHoursByLevel: { 6: 1, 7: 1, 8: 1, 9: 1 },
    weekPattern: 'even',
    roomNames: ['Dílna'],
    isPractical: true,
    units: parseUnits(`
      Technický výkres; Práce se dřevem; Práce s kovem; Příprava pokrmů`),
  },
  {
    code: 'Hv',
    name: 'Hudební výchova',
    weeklyHoursByLevel: { 1: 1, 2: 1, 3: 1, 4: 1, 5: 1, 6: 1, 7: 1, 8: 1, 9: 1 },
    isPractical: true,
    units: parseUnits(`
      Lidové písně; Rytmus; Koledy; Hudební nástroje; Čeští skladatelé; Muzikál`),
  },
  {
    code: 'Vv',
    name: 'Výtvarná výchova',
    weeklyHoursByLevel: { 1: 1, 2: 1, 3: 1, 4: 1, 5: 1, 6: 1, 7: 1, 8: 1, 9: 1 },
    isPractical: true,
    units: parseUnits(`
      Kresba tužkou; Podzimní krajina; Koláž; Portrét; Grafika; Plakát`),
  },
  {
    code: 'Tv',
    name: 'Tělesná výchova',
    weeklyHoursByLevel: { 1: 2, 2: 2, 3: 2, 4: 2, 5: 2 },
    roomNames: ['TV 1', 'TV 2'],
    isPractical: true,
    units: parseUnits(`
      Běh a skok; Pohybové hry; Cvičení na nářadí; Šplh; Vybíjená; Hod míčkem`),
  },
  {
    code: 'Tv',
    name: 'Tělesná výchova',
    weeklyHoursByLevel: { 6: 2, 7: 2, 8: 2, 9: 2 },
    division: 'sex',
    roomNames: ['TV 1', 'TV 2'],
    isPractical: true,
    units: parseUnits(`
      Vytrvalostní běh; Florbal; Gymnastika; Basketbal; Volejbal; Skok daleký`),
  },
];
