import { parseUnits, type Syllabus } from './profile.ts';

export const slovakSecondarySyllabuses: Syllabus[] = [
  {
    code: 'SJL',
    name: 'Slovenský jazyk a literatúra',
    weeklyHoursByLevel: { 1: 4, 2: 4 },
    units: parseUnits(`
      Staroveká literatúra; Zvuková rovina jazyka; Humanizmus a renesancia; Lexikológia;
      Klasicizmus; Opis a charakteristika; Romantizmus; Štúrovci`),
  },
  {
    code: 'SJL',
    name: 'Slovenský jazyk a literatúra',
    weeklyHoursByLevel: { 3: 4, 4: 5 },
    units: parseUnits(`
      Realizmus; Syntax; Slovenská moderna; Výklad a úvaha; Medzivojnová próza; Rečnícky štýl;
      Súčasná dráma`),
  },
  {
    code: 'ANJ',
    name: 'Anglický jazyk',
    weeklyHoursByLevel: { 1: 4, 2: 4, 3: 4, 4: 4 },
    division: 'halves',
    roomNames: ['JAZ 1', 'JAZ 2'],
    units: parseUnits(`
      Family and relationships; Narrative tenses; Housing; Conditionals; Health care;
      Passive voice; Travelling; Opinion essay`),
  },
  {
    code: 'NEJ',
    name: 'Nemecký jazyk',
    weeklyHoursByLevel: { 1: 3, 2: 3, 3: 3, 4: 3 },
    units: parseUnits(`
      Familie und Freunde; Wohnen; Perfekt; Essen und Trinken; Nebensätze; Reisen`),
  },
  {
    code: 'MAT',
    name: 'Matematika',
    weeklyHoursByLevel: { 1: 4, 2: 5 },
    units: parseUnits(`
      Výroky a množiny; Lineárne rovnice; Kvadratická funkcia; Kvadratické rovnice; Planimetria;
      Mocniny; Goniometria; Kombinatorika`),
  },
  {
    code: 'MAT',
    name: 'Matematika',
    weeklyHoursByLevel: { 3: 4, 4: 4 },
    units: parseUnits(`
      Logaritmy; Stereometria; Vektory; Analytická geometria; Postupnosti; Pravdepodobnosť;
      Štatistika`),
  },
  {
    code: 'INF',
    name: 'Informatika',
    weeklyHoursByLevel: { 1: 1, 2: 1, 3: 1, 4: 1 },
    division: 'halves',
    roomNames: ['INF 1', 'INF 2'],
    isPractical: true,
    units: parseUnits(`
      Číselné sústavy; Cykly v Pythone; Funkcie a zoznamy; Databázy; Počítačové siete`),
  },
  {
    code: 'FYZ',
    name: 'Fyzika',
    weeklyHoursByLevel: { 1: 2, 2: 2, 3: 2, 4: 2 },
    roomNames: ['FYZ'],
    units: parseUnits(`
      Kinematika; Newtonove zákony; Práca a energia; Gravitačné pole; Termodynamika;
      Elektrický prúd`),
  },
  {
    code: 'CHE',
    name: 'Chémia',
    weeklyHoursByLevel: { 1: 2, 2: 2, 3: 2, 4: 2 },
    roomNames: ['LAB'],
    units: parseUnits(`
      Stavba atómu; Chemická väzba; Názvoslovie; Redoxné reakcie; Uhľovodíky; Sacharidy`),
  },
  {
    code: 'BIO',
    name: 'Biológia',
    weeklyHoursByLevel: { 1: 2, 2: 3, 3: 3, 4: 2 },
    units: parseUnits(`
      Bunka; Vírusy a baktérie; Rastlinné pletivá; Fotosyntéza; Bezstavovce; Stavovce; Genetika`),
  },
  {
    code: 'DEJ',
    name: 'Dejepis',
    weeklyHoursByLevel: { 1: 2, 2: 2, 3: 2, 4: 2 },
    units: parseUnits(`
      Veľká Morava; Uhorské kráľovstvo; Reformácia; Osvietenstvo; Revolúcia 1848;
      Prvá svetová vojna`),
  },
  {
    code: 'GEG',
    name: 'Geografia',
    weeklyHoursByLevel: { 1: 2, 2: 2, 3: 2, 4: 2 },
    units: parseUnits(`
      Kartografia; Atmosféra; Hydrosféra; Obyvateľstvo sveta; Európa; Regióny Slovenska`),
  },
  {
    code: 'OBN',
    name: 'Občianska náuka',
    weeklyHoursByLevel: { 1: 1, 2: 1, 3: 1, 4: 1 },
    weekPattern: 'odd',
    units: parseUnits(`
      Človek a spoločnosť; Demokracia; Ústava; Trhová ekonomika`),
  },
  {
    code: 'UKL',
    name: 'Umenie a kultúra',
    weeklyHoursByLevel: { 1: 1, 2: 1, 3: 1, 4: 1 },
    weekPattern: 'even',
    isPractical: true,
    units: parseUnits(`
      Fotografia; Divadlo; Architektúra; Film`),
  },
  {
    code: 'TSV',
    name: 'Telesná a športová výchova',
    weeklyHoursByLevel: { 1: 2, 2: 2, 3: 2, 4: 2 },
    division: 'sex',
    roomNames: ['TV 1', 'TV 2'],
    isPractical: true,
    units: parseUnits(`
      Atletika; Volejbal; Gymnastika; Basketbal; Florbal; Kondičná príprava`),
  },
];
