import { useTranslation } from "react-i18next";

import useDocuments from "~/hooks/useDocuments";
import { getTaskFormResponsesQuery } from "~/network/queries/forms";
import { getCompanyUsersQuery } from "~/network/queries/users";

import AnswersCard from "./AnswersCard";

/** Every submitted response with its author, since a previous assignee may have sent one too. */
export default function DispatcherAnswers({ task }) {
  const { t } = useTranslation();
  const { documents: responses } = useDocuments(
    getTaskFormResponsesQuery(task.companyId, task.id),
  );
  const { documents: users } = useDocuments(
    getCompanyUsersQuery(task.companyId),
  );

  return responses
    .filter(({ submitted }) => submitted)
    .sort((left, right) => right.submittedAt - left.submittedAt)
    .map((response) => (
      <AnswersCard
        key={response.id}
        response={response}
        title={t("taskDetail.form.answersBy", {
          form: response.templateName,
          name: users.find(({ id }) => id === response.userId)?.name,
        })}
      />
    ));
}
