import ICAL from 'ical.js';

/** Reads a feed with a parser that shares no code with the one that wrote it. */
export function parseCalendar(text) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  const events = calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, location, startDate, endDate } = new ICAL.Event(component);
    return { uid, summary, description, location, start: String(startDate), end: String(endDate) };
  });
  return { name: calendar.getFirstPropertyValue('x-wr-calname'), events };
}
