const ASC_TABLES = {
  periods: [
    { period: 1, name: '0', starttime: '7:10', endtime: '7:55' },
    { period: 2, name: '1', starttime: '8:00', endtime: '8:45' },
    { period: 3, name: '2', starttime: '8:55', endtime: '9:40' },
  ],
  subjects: [{ id: 'math', name: 'Matematika', short: 'M' }],
  teachers: [
    { id: 'nov', name: 'Alena Nováková', firstname: 'Alena', lastname: 'Nováková', short: 'Nov' },
    { id: 'dvo', name: 'Jana Dvořáková', firstname: 'Jana', lastname: 'Dvořáková', short: 'Dvo' },
  ],
  classrooms: [
    { id: 'r204', name: '204' },
    { id: 'r305', name: '305' },
  ],
  classes: [
    { id: 'a', name: '7.A' },
    { id: 'b', name: '7.B' },
  ],
  groups: [
    { id: 'a0', classid: 'a', name: 'Celá třída', entireclass: 1 },
    { id: 'a1', classid: 'a', name: 'AJ1', entireclass: 0 },
    { id: 'a2', classid: 'a', name: 'AJ2', entireclass: 0 },
  ],
  lessons: [{}],
  cards: [{}],
};

const ASC_ROW_DEFAULTS = {
  lessons: { id: 'first', subjectid: 'math', classids: 'a', teacherids: 'nov' },
  cards: { lessonid: 'first', period: 3, days: '01000', classroomids: 'r204' },
};

/** Builds an aSc export. By default 7.A has mathematics on Tuesday, in the period labelled "2". */
export function createAscXml(tables = {}) {
  const lines = Object.entries({ ...ASC_TABLES, ...tables }).flatMap(([table, rows]) => {
    const rowName = table === 'classes' ? 'class' : table.slice(0, -1);
    const rowLines = rows.map((row) => {
      const attributes = Object.entries({ ...ASC_ROW_DEFAULTS[table], ...row });
      return `<${rowName} ${attributes.map(([name, value]) => `${name}="${String(value)}"`).join(' ')}/>`;
    });
    return [`<${table}>`, ...rowLines, `</${table}>`];
  });
  return ['<timetable importtype="database">', ...lines, '</timetable>'].join('\r\n');
}

function createBakalariEntity(tag, code, name = '') {
  return `<${tag}><Id> 4</Id><Abbrev>${code}</Abbrev><Name>${name}</Name></${tag}>`;
}

function createBakalariTimetable({
  className = '7.A',
  group = 'celá',
  dayIndex = 1,
  hourIndex = 4,
  cycles = ['S'],
}) {
  return `<Timetable>${createBakalariEntity('Entity', className)}<Cells><TimetableCell>
    <DayIndex>${dayIndex}</DayIndex>
    <HourIndex>${hourIndex}</HourIndex>
    <Atoms><TimetableAtom>
      ${createBakalariEntity('Class', className)}
      ${createBakalariEntity('Group', group)}
      ${createBakalariEntity('Subject', 'MAT', 'Matematika')}
      ${createBakalariEntity('Teacher', 'NOV', 'Nováková Alena')}
      ${createBakalariEntity('Room', '204')}
      <Cycles>${cycles.map((code) => createBakalariEntity('Cycle', code)).join('')}</Cycles>
    </TimetableAtom></Atoms>
  </TimetableCell></Cells></Timetable>`;
}

/** Builds a Bakaláři export. By default an atom is 7.A's mathematics on Tuesday of an even week. */
export function createBakalariXml(atoms, type = 'Actual') {
  return `<BakalariDataInterface><MessageType>TimeTables.Data</MessageType><Type>${type}</Type>
    <Timetables>${atoms.map(createBakalariTimetable).join('')}</Timetables>
  </BakalariDataInterface>`;
}
