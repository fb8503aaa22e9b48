-- Run once by compose.yaml's PostgreSQL, on an empty volume. Chairtime owns its database and has no other rights.
\getenv password POSTGRES_PASSWORD
create role chairtime login password :'password';
create database chairtime owner chairtime;
-- The superuser is then reached only from inside the container.
alter role postgres password null;
