import type { MemberRequest, Project } from '@inkhall/core/protocol/projects';

/** A role that the owner can give to a member. */
export type AssignableRole = MemberRequest['role'];

/** The props of each sheet or dialog that acts on one project. */
export interface ProjectModalProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
}
