import { subjectChances } from './ability';
import { sortBy } from './lists';

// A topic has few questions, so it starts from its subject's chance, counted as this many of them.
const WEIGHT_OF_SUBJECT = 4;

// Half for the last unaided answer, and half for the latest, so that a mended mistake counts for something.
const creditFor = ({ correctIndex }, known) =>
  (Number(known.retestDay ? known.retestRight : known.firstRight) +
    Number(known.lastChoice === correctIndex)) /
  2;

/**
 * Every exam topic, by `gain`: the correct answers that mastering it would add to an exam.
 * `chance` is that of answering one of its questions rightly, and `missed` counts the questions that cost credit.
 */
export const topicGains = (study) => {
  const { bank, progress } = study;
  const chances = subjectChances(study);
  const gains = bank.subjects.flatMap((subject, index) =>
    subject.examTopics.map((topic) => {
      let [answered, credit] = [0, 0];
      topic.questions.forEach((question) => {
        const known = progress.questions[question.id];
        if (!known?.attempts) return;
        answered += 1;
        credit += creditFor(question, known);
      });
      const chance = (credit + WEIGHT_OF_SUBJECT * chances[index].chance) / (answered + WEIGHT_OF_SUBJECT);
      const perExam = (subject.examWeight * topic.questions.length) / (subject.questions.length || 1);
      return { topic, chance, missed: answered - credit, gain: perExam * (1 - chance) };
    }),
  );
  return sortBy(gains, ({ gain }) => -gain);
};
