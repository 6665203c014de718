// Command postgres is the development server on PostgreSQL and Redis.
package main

import (
	"context"
	"flag"
	"os"
	"path/filepath"
	"runtime"

	"github.com/redis/go-redis/v9"

	"pentad/server/dev/devserver"
	"pentad/server/dev/services"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database, Redis namespace and file directory, removed on exit")
	flags := devserver.ParseFlags()

	devserver.RunMain(func(ctx context.Context) error {
		redisClient, err := services.OpenRedis(ctx)
		if err != nil {
			return err
		}
		defer redisClient.Close()

		if *isTemporary {
			return runTemporary(ctx, flags, redisClient)
		}

		return runPersistent(ctx, flags, redisClient)
	})
}

func runPersistent(ctx context.Context, flags devserver.Flags, redisClient *redis.Client) error {
	database, err := services.OpenDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close()

	return devserver.Run(ctx, flags, devserver.Storage{
		DB:             database.DB,
		Redis:          redisClient,
		RedisNamespace: "pentad_dev",
		FileDirectory:  getPersistentFileDirectory(),
	})
}

func runTemporary(ctx context.Context, flags devserver.Flags, redisClient *redis.Client) error {
	database, err := services.OpenTemporaryDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close()

	name := services.GenerateTemporaryName()
	defer services.DeleteRedisNamespace(redisClient, name)

	fileDirectory := filepath.Join(os.TempDir(), name)
	defer os.RemoveAll(fileDirectory)

	return devserver.Run(ctx, flags, devserver.Storage{
		DB:             database.DB,
		Redis:          redisClient,
		RedisNamespace: name,
		FileDirectory:  fileDirectory,
	})
}

// getPersistentFileDirectory returns dev/.data/files, whatever the working directory is.
func getPersistentFileDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)

	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "..", ".data", "files")
}
