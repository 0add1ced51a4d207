import Card from "~/components/Card";
import FormAnswers from "~/containers/FormAnswers";

export default function AnswersCard({
  response,
  title = response.templateName,
}) {
  return (
    <Card title={title} testID="task-answers">
      <FormAnswers response={response} />
    </Card>
  );
}
