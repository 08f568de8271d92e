-- A database as release 1.0.0 writes it. It never changes: later servers must open it.

CREATE TABLE "schemaVersions" ("version" integer primary key);
insert into "schemaVersions" values (1);

CREATE TABLE "users" ("id" text not null primary key, "email" text not null unique, "displayName" text not null, "createdAt" text not null);
insert into "users" values ('ea353c7c-a697-400b-9dbb-caf8c9de3dec', 'cook@example.com', 'Cook', '2027-01-01T12:00:00.000Z');
insert into "users" values ('c5136971-0584-435c-9fde-96b5b7546ee3', 'shopper@example.com', 'Shopper', '2027-01-01T12:00:00.000Z');

CREATE TABLE "sessions" ("id" text not null primary key, "tokenHash" text not null unique, "userId" text not null references "users" ("id") on delete cascade, "deviceName" text not null, "createdAt" bigint not null, "lastUsedAt" bigint not null);
insert into "sessions" values ('8e2d4fbf-395b-41a5-af0c-b38be7606f2b', '9578962823e0a86a3f0133abbe7ad65f0fff83dc71fbff956505cc78b1bb2a5a', 'ea353c7c-a697-400b-9dbb-caf8c9de3dec', 'Phone', 1798804800000, 1798804800000);
insert into "sessions" values ('5e40fa9f-a623-432b-bd98-19491487ac2c', 'ba8f6faa1fb67c33596423e8fabadbb37351c4076a906d9151e109c3ebea164f', 'c5136971-0584-435c-9fde-96b5b7546ee3', 'Phone', 1798804800000, 1798804800000);
CREATE INDEX "sessionsByUser" on "sessions" ("userId");

CREATE TABLE "codeLedgers" ("addressKey" text not null primary key, "codes" text not null, "expiresAt" bigint not null);
insert into "codeLedgers" values ('rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[{"series":"hxeTF2W330QmL8XS8gG6UZp2npd3TYXosSPD3JeEEqI","hash":"1L3nH_P68nPCryenS7hMA3MpuuwpzfeBa_X2EaQNG9A","sentAt":1798804800000,"wrongGuesses":0,"spent":true},{"series":"-UTB4wkoXW9druKZsSWrq7aVNSyC7_itZWoY8ugO5Pw","hash":"mHeHG2MG5ZAig42amMa_Orc6FzRYCwxYqItzUQMCdlM","sentAt":1798804800000,"wrongGuesses":0,"spent":true}]', 1798891200000);
insert into "codeLedgers" values ('ZbEiXZRSXe7P-hLmTxdePWuXZB6gFBzbrMUb9jYzpJ0', '[{"series":"hxeTF2W330QmL8XS8gG6UZp2npd3TYXosSPD3JeEEqI","hash":"yfzzFQkWlR6tKmU6YMreMLjixzQ1Zxhvhx_zEHKhMUE","sentAt":1798804800000,"wrongGuesses":0,"spent":true}]', 1798891200000);

CREATE TABLE "addressApprovals" ("sessionId" text not null primary key references "sessions" ("id") on delete cascade, "addressKey" text not null, "expiresAt" bigint not null);
insert into "addressApprovals" values ('8e2d4fbf-395b-41a5-af0c-b38be7606f2b', 'glKC88OVeX5aoaBjeU0ohRTjBbkJ2hwVlCbgWz9FVHU', 1798806600000);

CREATE TABLE "rateLimits" ("bucket" text not null primary key, "spentAt" text not null, "expiresAt" bigint not null);
insert into "rateLimits" values ('code-requests:client:127.0.0.1', '[1798804800000,1798804800000]', 1798805400000);
insert into "rateLimits" values ('guesses:client:127.0.0.1', '[]', 1798804800000);
insert into "rateLimits" values ('daily-guesses:anyone:rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[]', 1798804800000);
insert into "rateLimits" values ('hourly-guesses:anyone:rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[]', 1798804800000);
insert into "rateLimits" values ('daily-guesses:anyone:ZbEiXZRSXe7P-hLmTxdePWuXZB6gFBzbrMUb9jYzpJ0', '[]', 1798804800000);
insert into "rateLimits" values ('hourly-guesses:anyone:ZbEiXZRSXe7P-hLmTxdePWuXZB6gFBzbrMUb9jYzpJ0', '[]', 1798804800000);
insert into "rateLimits" values ('unknown-codes:user:c5136971-0584-435c-9fde-96b5b7546ee3', '[]', 1798804800000);
insert into "rateLimits" values ('unknown-codes:client:127.0.0.1', '[]', 1798804800000);
insert into "rateLimits" values ('code-requests:user:ea353c7c-a697-400b-9dbb-caf8c9de3dec', '[1798804800000]', 1798805400000);
insert into "rateLimits" values ('guesses:user:ea353c7c-a697-400b-9dbb-caf8c9de3dec', '[]', 1798804800000);
insert into "rateLimits" values ('daily-guesses:owner:rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[]', 1798804800000);
insert into "rateLimits" values ('hourly-guesses:owner:rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[]', 1798804800000);

CREATE TABLE "households" ("id" text not null primary key, "name" text not null, "creatorId" text not null, "inviteCode" text not null unique, "createdAt" text not null, "revision" bigint not null, "itemsRevision" bigint not null, "frequenciesRevision" bigint not null, "savedListsRevision" bigint not null, "recipesRevision" bigint not null);
insert into "households" values ('82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'Home', 'ea353c7c-a697-400b-9dbb-caf8c9de3dec', 'EWN44PNG', '2027-01-01T12:00:00.000Z', 7, 6, 5, 7, 4);

CREATE TABLE "memberships" ("householdId" text not null references "households" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, "joinedAt" text not null, "joinedAtRevision" bigint not null, constraint "membershipsKey" primary key ("householdId", "userId"));
insert into "memberships" values ('82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'ea353c7c-a697-400b-9dbb-caf8c9de3dec', '2027-01-01T12:00:00.000Z', 1);
insert into "memberships" values ('82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'c5136971-0584-435c-9fde-96b5b7546ee3', '2027-01-01T12:00:00.000Z', 2);
CREATE INDEX "membershipsByUser" on "memberships" ("userId");

CREATE TABLE "writes" ("userId" text not null references "users" ("id") on delete cascade, "writer" text not null, "sequence" integer not null, "householdId" text not null, "target" text not null, "reply" text, "madeAt" bigint not null, constraint "writesKey" primary key ("userId", "writer", "sequence"));
insert into "writes" values ('ea353c7c-a697-400b-9dbb-caf8c9de3dec', 'phone', 1, '82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'POST /api/households/:householdId/items', '{"revision":5,"items":[{"id":"2f35b9f7-d6c2-4caa-b19b-30e3a783ca8d","householdId":"82fa5c5f-5414-44cb-974f-81d7ea2ac298","name":"Flour","nameKey":"flour","quantity":400,"unit":"g","sourceRecipeId":"cake","sourceRecipeTitle":"Chocolate Cake","status":"toBuy","position":1024,"addedBy":"ea353c7c-a697-400b-9dbb-caf8c9de3dec","boughtBy":null,"boughtAt":null,"updatedAt":"2027-01-01T12:00:00.000Z","parts":[{"id":"2f35b9f7-d6c2-4caa-b19b-30e3a783ca8d","quantity":200},{"id":"65576723-57cb-47db-ab3e-23e36035a46e","quantity":200}]},{"id":"cream","householdId":"82fa5c5f-5414-44cb-974f-81d7ea2ac298","name":"Crème fraîche 🥛","nameKey":"crème fraîche 🥛","quantity":null,"unit":null,"sourceRecipeId":null,"sourceRecipeTitle":null,"status":"toBuy","position":2048,"addedBy":"ea353c7c-a697-400b-9dbb-caf8c9de3dec","boughtBy":null,"boughtAt":null,"updatedAt":"2027-01-01T12:00:00.000Z","parts":[]}],"merged":[{"id":"65576723-57cb-47db-ab3e-23e36035a46e","into":"2f35b9f7-d6c2-4caa-b19b-30e3a783ca8d"}]}', 1798804800000);
CREATE INDEX "writesByHousehold" on "writes" ("householdId");

CREATE TABLE "items" ("householdId" text not null references "households" ("id") on delete cascade, "id" text not null, "name" text not null, "nameKey" text not null, "quantity" double precision, "unit" text, "sourceRecipeId" text, "sourceRecipeTitle" text, "status" text not null, "position" double precision not null, "addedBy" text not null, "boughtBy" text, "boughtAt" text, "updatedAt" text not null, "parts" text, constraint "itemsKey" primary key ("householdId", "id"));
insert into "items" values ('82fa5c5f-5414-44cb-974f-81d7ea2ac298', '2f35b9f7-d6c2-4caa-b19b-30e3a783ca8d', 'Flour', 'flour', 400, 'g', 'cake', 'Chocolate Cake', 'toBuy', 1024, 'ea353c7c-a697-400b-9dbb-caf8c9de3dec', null, null, '2027-01-01T12:00:00.000Z', '[{"id":"2f35b9f7-d6c2-4caa-b19b-30e3a783ca8d","quantity":200},{"id":"65576723-57cb-47db-ab3e-23e36035a46e","quantity":200}]');
insert into "items" values ('82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'cream', 'Crème fraîche 🥛', 'crème fraîche 🥛', null, null, null, null, 'bought', 2048, 'ea353c7c-a697-400b-9dbb-caf8c9de3dec', 'c5136971-0584-435c-9fde-96b5b7546ee3', '2027-01-01T12:00:00.000Z', '2027-01-01T12:00:00.000Z', null);
CREATE INDEX "itemsByPosition" on "items" ("householdId", "position");

CREATE TABLE "itemFrequencies" ("householdId" text not null references "households" ("id") on delete cascade, "nameKey" text not null, "displayName" text not null, "count" integer not null, "lastAddedAt" text not null, constraint "itemFrequenciesKey" primary key ("householdId", "nameKey"));
insert into "itemFrequencies" values ('82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'flour', 'Flour', 2, '2027-01-01T12:00:00.000Z');
insert into "itemFrequencies" values ('82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'crème fraîche 🥛', 'Crème fraîche 🥛', 1, '2027-01-01T12:00:00.000Z');

CREATE TABLE "savedLists" ("householdId" text not null references "households" ("id") on delete cascade, "id" text not null, "name" text not null, "items" text not null, "updatedAt" text not null, constraint "savedListsKey" primary key ("householdId", "id"));
insert into "savedLists" values ('82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'weekly', 'Weekly', '[{"id":"737f43b6-9890-41e4-8b58-14358feaf1f3","name":"Eggs","quantity":6,"unit":null}]', '2027-01-01T12:00:00.000Z');

CREATE TABLE "recipes" ("id" text not null primary key, "householdId" text not null references "households" ("id") on delete cascade, "externalId" text, "json" text not null);
insert into "recipes" values ('cake', '82fa5c5f-5414-44cb-974f-81d7ea2ac298', null, '{"id":"cake","householdId":"82fa5c5f-5414-44cb-974f-81d7ea2ac298","title":"Chocolate Cake","servings":4,"ingredients":[{"id":"de6f17c3-63f2-4d02-8b21-958f62964b39","name":"Flour","quantity":200,"unit":"g"},{"id":"e1bfc74f-ab59-4204-8b7e-f6b437522d90","name":"Cocoa","quantity":0.3333333333333333,"unit":"cup"},{"id":"65889bac-4b5e-4475-bd5f-822b869792a2","name":"Salt","quantity":null,"unit":null}],"steps":[{"id":"c1cb5a61-a7d0-404b-985d-cd93ca60f2fb","text":"Mix","minutes":null,"order":0},{"id":"2fd0528c-7eef-4926-92aa-f007745d313d","text":"Bake","minutes":30,"order":1},{"id":"ec6f9b25-f873-44bf-8248-47dd65528ea1","text":"Cool","minutes":null,"order":2}],"labels":["Sweet"],"photoUrl":"/api/recipes/cake/photo/10b5f04465bba66f9061ec874fea9d5d","origin":"own","externalId":null,"createdBy":"ea353c7c-a697-400b-9dbb-caf8c9de3dec","updatedAt":"2027-01-01T12:00:00.000Z"}');
CREATE UNIQUE INDEX "recipesByHousehold" on "recipes" ("householdId", "externalId");

CREATE TABLE "recipeLabels" ("recipeId" text not null references "recipes" ("id") on delete cascade, "householdId" text not null, "labelKey" text not null, "label" text not null, constraint "recipeLabelsKey" primary key ("recipeId", "labelKey"));
insert into "recipeLabels" values ('cake', '82fa5c5f-5414-44cb-974f-81d7ea2ac298', 'sweet', 'Sweet');
CREATE INDEX "recipeLabelsByKey" on "recipeLabels" ("householdId", "labelKey");

CREATE TABLE "recipePhotos" ("recipeId" text not null primary key references "recipes" ("id") on delete cascade, "digest" text not null, "thumbnail" bytea not null, "full" bytea not null);
insert into "recipePhotos" values ('cake', '10b5f04465bba66f9061ec874fea9d5d', x'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080006000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000007ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc001e427fffd9', x'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080006000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000007ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc001e427fffd9');

CREATE TABLE "shareCodes" ("code" text not null primary key, "createdBy" text not null references "users" ("id") on delete cascade, "createdAt" bigint not null, "expiresAt" bigint not null, "photoDigest" text, "recipeSnapshot" text not null);
insert into "shareCodes" values ('A22KVH', 'ea353c7c-a697-400b-9dbb-caf8c9de3dec', 1798804800000, 1801396800000, '10b5f04465bba66f9061ec874fea9d5d', '{"title":"Chocolate Cake","servings":4,"ingredients":[{"id":"de6f17c3-63f2-4d02-8b21-958f62964b39","name":"Flour","quantity":200,"unit":"g"},{"id":"e1bfc74f-ab59-4204-8b7e-f6b437522d90","name":"Cocoa","quantity":0.3333333333333333,"unit":"cup"},{"id":"65889bac-4b5e-4475-bd5f-822b869792a2","name":"Salt","quantity":null,"unit":null}],"steps":[{"id":"c1cb5a61-a7d0-404b-985d-cd93ca60f2fb","text":"Mix","minutes":null,"order":0},{"id":"2fd0528c-7eef-4926-92aa-f007745d313d","text":"Bake","minutes":30,"order":1},{"id":"ec6f9b25-f873-44bf-8248-47dd65528ea1","text":"Cool","minutes":null,"order":2}],"labels":["Sweet"]}');
CREATE INDEX "shareCodesByUser" on "shareCodes" ("createdBy");

CREATE TABLE "sharedPhotos" ("createdBy" text not null references "users" ("id") on delete cascade, "digest" text not null, "expiresAt" bigint not null, "thumbnail" bytea not null, "full" bytea not null, constraint "sharedPhotosKey" primary key ("createdBy", "digest"));
insert into "sharedPhotos" values ('ea353c7c-a697-400b-9dbb-caf8c9de3dec', '10b5f04465bba66f9061ec874fea9d5d', 1801396800000, x'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080006000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000007ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc001e427fffd9', x'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080006000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000007ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc001e427fffd9');
