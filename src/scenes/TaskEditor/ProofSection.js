import { getDistance } from "geolib";
import { memo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useCompany from "~/hooks/useCompany";
import useDocuments from "~/hooks/useDocuments";
import { useFormatters } from "~/lib/format";
import { hasPin } from "~/lib/tasks/dayRules";
import {
  getFormTemplatesQuery,
  getNfcTagsQuery,
} from "~/network/queries/catalog";

import CatalogField from "./CatalogField";

function ProofSection({ control }) {
  const { t } = useTranslation();
  const { compareText, formatDistanceKm } = useFormatters();
  const company = useCompany();
  const pin = useWatch({ control, name: "pin" });
  const templates = useDocuments(getFormTemplatesQuery(company.id)).documents;
  const tags = useDocuments(getNfcTagsQuery(company.id)).documents;

  const templateOptions = [...templates]
    .sort((left, right) => compareText(left.name, right.name))
    .map(({ id, name, fields, archived }) => ({
      value: id,
      label: name,
      description: t("editor.template.fieldCount", { count: fields.length }),
      isArchived: archived,
    }));

  // The tags nearest to the task's pin come first.
  const tagOptions = tags
    .map((tag) => ({
      ...tag,
      distanceM: pin && hasPin(tag) ? getDistance(pin, tag) : Infinity,
    }))
    .sort(
      (left, right) =>
        left.distanceM - right.distanceM ||
        compareText(left.label, right.label),
    )
    .map(({ id, label, distanceM, archived }) => ({
      value: id,
      label,
      description: Number.isFinite(distanceM)
        ? t("editor.tag.distance", { distance: formatDistanceKm(distanceM) })
        : undefined,
      isArchived: archived,
    }));

  return (
    <>
      <CatalogField
        control={control}
        name="formTemplateId"
        textKey="template"
        icon="clipboard-text-outline"
        options={templateOptions}
        testID="task-template"
      />
      <CatalogField
        control={control}
        name="nfcTagId"
        textKey="tag"
        icon="nfc"
        options={tagOptions}
        testID="task-tag"
      />
    </>
  );
}

export default memo(ProofSection);
