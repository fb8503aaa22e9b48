import { changeEmail, confirmEmail } from "../../controllers/auth/changeEmail";
import { checkPassword } from "../../controllers/auth/checkPassword";
import { acceptInvitation } from "../../controllers/auth/invitation";
import {
  sendMagicLink,
  verifyMagicLink,
} from "../../controllers/auth/magicLink";
import { login, logout, setPassword } from "../../controllers/auth/signIn";
import { getCommitments } from "../../controllers/people/commitments";
import {
  deactivateUser,
  editMe,
  editUser,
  reactivateUser,
  inviteUser,
  listUsers,
  resendInvitation,
} from "../../controllers/people/members";
import {
  listDeletionRequests,
  rejectDeletion,
  requestDeletion,
} from "../../controllers/privacy/deletionRequests";
import { meView, userView } from "../../views/people";
import { deletionView } from "../../views/privacy";
import { readOne } from "../../views/view";
import {
  forAccount,
  type Handlers,
  open,
  read,
  readById,
  write,
} from "../handlers";

export const accountHandlers = {
  login: open(login),
  sendMagicLink: open(sendMagicLink),
  verifyMagicLink: open(verifyMagicLink),
  acceptInvitation: open(acceptInvitation),
  setPassword: forAccount(setPassword),
  checkPassword: forAccount(checkPassword),
  changeEmail: forAccount(changeEmail),
  confirmEmail: open(confirmEmail),
  logout: forAccount(logout),

  getMe: read((viewer) => readOne(viewer, meView, viewer.actor.id)),
  editMe: write(editMe, userView),
  listUsers: read(listUsers),
  getUser: readById(userView),
  inviteUser: write(inviteUser, userView),
  editUser: write(editUser, userView),
  getCommitments: read(getCommitments),
  reactivateUser: write(reactivateUser, userView),
  resendInvitation: write(resendInvitation, userView),
  deactivateUser: write(deactivateUser, userView),

  listDeletionRequests: read(listDeletionRequests),
  requestDeletion: write(requestDeletion, deletionView),
  rejectDeletion: write(rejectDeletion, deletionView),
} satisfies Partial<Handlers>;
