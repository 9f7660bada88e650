/** Why a person is at rest. The app then reminds of nothing and advises nothing about them. */
export type RestReason = "farewell" | "draft" | "space";
