// Jest does not compile Tailwind. Tests assert on roles, labels and text, never on class styles.
export default {};
