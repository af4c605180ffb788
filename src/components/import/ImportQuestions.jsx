import { i18n } from "@/constants/i18n";
import { useOverlay } from "@/hooks/useOverlay";
import { joinLabels } from "@/utils/labels";
import { CurrencySheet } from "../dialog/CurrencySheet";
import { SegmentedControl } from "../input/SegmentedControl";
import { PageSection } from "../layout/PageSection";
import { ActionRow } from "../list/ActionRow";
import { AppText } from "../themed/AppText";
import { RowGroup } from "../themed/OutlinedCard";
import { StatusBadge } from "../themed/StatusBadge";

const ANSWERS_BY_QUESTION = {
  firstRow: ["headings", "item"],
  captionRows: ["skip", "import"],
  dateOrder: ["dayFirst", "monthFirst"],
  decimalMark: [".", ","],
  priceBasis: ["each", "all"],
};

function Question({ questionKey, detection, answer, onAnswer }) {
  const title = i18n.t(`import.questions.${questionKey}.title`);
  const labels = i18n.t(`import.questions.${questionKey}.answers`);
  const options = ANSWERS_BY_QUESTION[questionKey].map((value, index) => ({
    value,
    label: labels[index],
  }));
  return (
    <PageSection
      title={title}
      action={!answer && <StatusBadge color="warning" label={i18n.t("import.chooseOne")} />}
    >
      {detection.value === null && (
        <AppText color="textMuted" numberOfLines={6}>
          {i18n.t(`import.questions.${questionKey}.prompt`, detection)}
        </AppText>
      )}
      <SegmentedControl label={title} options={options} value={answer} onChange={onAnswer} />
    </PageSection>
  );
}

function CurrencyQuestion({ detection, answer, onAnswer }) {
  const sheet = useOverlay();
  const rowProps = detection.isAssumed
    ? {
        value: answer,
        description: i18n.t("import.currencyPrompt"),
        trailingIcon: "chevron-down",
        onPress: sheet.openOverlay,
      }
    : { value: joinLabels(detection.statedCurrencies) };
  return (
    <>
      <RowGroup>
        <ActionRow label={i18n.t("fields.currency")} {...rowProps} />
      </RowGroup>
      <CurrencySheet overlay={sheet} currency={answer} onSelect={onAnswer} />
    </>
  );
}

// Shows how the file will be read, and asks whatever the file does not settle.
export function ImportQuestions({ plan, onChoose }) {
  const getQuestionProps = (key) => ({
    detection: plan.detected[key],
    answer: plan.answers[key],
    onAnswer: (answer) => onChoose({ [key]: answer }),
  });
  return (
    <>
      {Object.keys(ANSWERS_BY_QUESTION)
        .filter((key) => plan.detected[key])
        .map((key) => (
          <Question key={key} questionKey={key} {...getQuestionProps(key)} />
        ))}
      {plan.detected.currency && <CurrencyQuestion {...getQuestionProps("currency")} />}
    </>
  );
}
