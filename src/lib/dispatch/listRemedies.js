import { isScanRequired } from "@crewline/functions/domain/tasks/getStatusBlocker";
import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

const REMEDIES_BY_KIND = {
  late: ["reschedule", "reassign", "cancel", "open"],
  problem: ["waive", "reschedule", "reassign", "cancel", "open"],
  wrongTag: ["open", "edit", "openEmployee"],
  offSiteStart: ["open", "edit", "openEmployee"],
  lateWork: ["open", "openEmployee"],
  noPosition: ["openEmployee"],
};

/** The names of the remedies for an attention item of `kind`. `task` is null when there is none or it was deleted. */
export default function listRemedies(kind, task) {
  const isOpen = task !== null && isTaskOpen(task);
  const availabilityByName = {
    open: task !== null,
    openEmployee: true,
    edit: isOpen,
    reschedule: isOpen,
    reassign: isOpen,
    cancel: isOpen,
    waive: isOpen && isScanRequired(task),
  };
  return REMEDIES_BY_KIND[kind].filter((name) => availabilityByName[name]);
}
