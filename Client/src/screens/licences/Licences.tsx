export default function Licences(): null {
  return null;
}
