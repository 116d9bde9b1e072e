import { dayOfIso, isoOfDay } from '../../domain/days';
import { useSetting } from '../../hooks/useSetting';
import { useToday } from '../../hooks/useToday';
import MonthCalendar from '../common/MonthCalendar';

const ExamDatePicker = () => {
  const today = useToday();
  const [examDate, setExamDate] = useSetting('examDate');
  const examDay = examDate && dayOfIso(examDate);

  return (
    <MonthCalendar
      initialDay={Math.max(examDay ?? today, today)}
      minDate={isoOfDay(today)}
      markOf={(day) => ({ isFilled: day === examDay, isOutlined: day === today })}
      onPick={setExamDate}
    />
  );
};

export default ExamDatePicker;
