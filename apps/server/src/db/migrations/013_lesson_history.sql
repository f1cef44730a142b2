-- A lesson's first topic and number get no history row: any later change copies them into old_row.
create trigger history after update of topic, number on sis.lesson
for each row execute function sis.record_history();
