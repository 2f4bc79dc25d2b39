import axios from "axios";
import { saveAccount } from "../sync/session/storedAccount";
import { showSystemNotice } from "./standIns/systemUi";

/** Stores a session before the app starts, as if the user had signed in on an earlier run. */
export async function signInWithTestLogin(services, { email, password }) {
  try {
    const baseURL = services.serverUrl;
    const { data: session } = await axios.post("/auth/verify", { email, password }, { baseURL });
    const headers = { Authorization: `Bearer ${session.token}` };
    const { data: account } = await axios.get("/me", { baseURL, headers });
    await saveAccount(services, { ...session, ...account });
  } catch (error) {
    showSystemNotice(`Sign-in as ${email} failed: ${error.message}`);
  }
}
