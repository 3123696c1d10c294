import { sql, type Migration } from 'kysely';

export const createSchema: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key,
        email text not null unique,
        display_name text not null,
        cursor_color text not null,
        password_hash text,
        is_disabled boolean not null,
        sso_issuer text,
        sso_subject text,
        unique (sso_issuer, sso_subject)
      );

      create table sessions (
        id uuid primary key,
        user_id uuid not null references users,
        refresh_token_hash text not null unique,
        expires_at timestamptz not null
      );
      create index on sessions (user_id);

      create table access_tokens (
        token_hash text primary key,
        session_id uuid not null references sessions on delete cascade,
        expires_at timestamptz not null
      );
      create index on access_tokens (session_id);

      create table projects (
        id uuid primary key,
        owner_id uuid not null references users,
        name text not null,
        created_at timestamptz not null,
        updated_at timestamptz not null,
        deleted boolean not null default false,
        revision integer not null default 0,
        live_item_count integer not null default 0
      );

      create table members (
        project_id uuid references projects,
        user_id uuid references users,
        role text not null check (role in ('owner', 'editor', 'viewer')),
        primary key (project_id, user_id)
      );
      create index on members (user_id);

      create table items (
        project_id uuid references projects,
        id uuid,
        revision integer not null,
        deleted boolean not null,
        -- Not jsonb, which rejects U+0000 and unpaired surrogates even when they are escaped.
        json text not null,
        primary key (project_id, id)
      );
      create index on items (project_id, revision);

      create table op_receipts (
        project_id uuid references projects,
        op_id uuid,
        user_id uuid references users,
        revision integer not null,
        primary key (project_id, op_id, user_id)
      );

      create table assets (
        project_id uuid references projects,
        id uuid,
        file_name text not null,
        mime_type text not null,
        size_bytes integer not null,
        storage_path text not null,
        page_count integer,
        upload_state text not null,
        primary key (project_id, id)
      );

      create table feedback (
        id uuid primary key,
        user_id uuid not null references users,
        text text not null,
        app_version text not null,
        created_at timestamptz not null,
        log text
      );

      create table metadata (
        key text primary key,
        value text not null
      );
    `.execute(database);
  },
};
