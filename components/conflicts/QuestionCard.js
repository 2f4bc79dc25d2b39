import Card from "../ui/Card";
import CardHeader from "../ui/CardHeader";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import OutlineThumbnail from "./OutlineThumbnail";

/** One of describeMerge's questions, with its options as radio buttons. */
export default function QuestionCard({ question, onChoose }) {
  const { title, options, choice } = question;
  const outlines = options.map(({ outline }) => outline).filter((outline) => outline?.length > 0);
  return (
    <Card layout="rows" role="radiogroup" aria-label={title}>
      <CardHeader title={title} />
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-label={`${option.title}, ${option.subtitle}`}
          aria-checked={option.value === choice}
          title={option.title}
          subtitle={option.subtitle}
          leading={
            option.value === choice ? (
              <Icon name="radio-button-on" color="link" />
            ) : (
              <Icon name="radio-button-off" color="control" />
            )
          }
          trailing={
            outlines.includes(option.outline) ? (
              <OutlineThumbnail outline={option.outline} outlines={outlines} />
            ) : null
          }
          onPress={() => onChoose(option.value)}
        />
      ))}
    </Card>
  );
}
