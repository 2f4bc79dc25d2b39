import testLogins from "../testLogins.json";
import { Section } from "./controls";

export default function LoginSection({ onLaunch }) {
  const { password, users } = testLogins;
  return (
    <Section title="Test logins">
      {users.map(({ label, email }) => (
        <button
          key={email}
          className="login"
          onClick={() => onLaunch({ login: { email, password } })}
        >
          <strong>{label}</strong>
          {email}
        </button>
      ))}
      <p>
        Click one to restart signed in, or type it with the password <code>{password}</code>.
      </p>
    </Section>
  );
}
