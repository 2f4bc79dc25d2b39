import { randomUUID } from "node:crypto";

export function createProblemRoutes() {
  return {
    "POST /problems": ({ body }) => ({ status: 201, body: { id: body.id ?? randomUUID() } }),
  };
}
