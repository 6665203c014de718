// Package devcatalog lets tests act as the catalog editor over HTTP.
package devcatalog

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

type handler struct {
	db *gorm.DB
}

// RegisterRoutes adds POST /dev/catalog, whose body is a partial course list as CSV,
// and POST /dev/catalog/archive, whose body is {"code": "..."}.
func RegisterRoutes(router *echo.Echo, db *gorm.DB) {
	routes := handler{db: db}

	router.POST("/dev/catalog", routes.importCourses)
	router.POST("/dev/catalog/archive", routes.archiveCourse)
}

func (h handler) importCourses(c *echo.Context) error {
	request := c.Request()
	file := spreadsheet.File{Content: request.Body, Size: request.ContentLength}
	options := catalogimport.Options{Today: model.NewDate(time.Now()), KeepMissing: true}

	summary, err := catalogimport.ImportCourses(request.Context(), h.db, file, options)
	if errors.As(err, new(*spreadsheet.Error)) || errors.Is(err, catalogimport.ErrInvalidRows) {
		return c.String(http.StatusUnprocessableEntity, fmt.Sprintf("%v %v", err, summary.RowErrors))
	}

	if err != nil {
		return err
	}

	return c.NoContent(http.StatusNoContent)
}

func (h handler) archiveCourse(c *echo.Context) error {
	var body struct {
		Code string `json:"code"`
	}
	if err := c.Bind(&body); err != nil {
		return err
	}

	_, err := catalogimport.SetStatus(c.Request().Context(), h.db, body.Code, model.CourseStatusArchived)
	if errors.Is(err, catalogimport.ErrUnknownCode) {
		return c.String(http.StatusNotFound, err.Error())
	}

	if err != nil {
		return err
	}

	return c.NoContent(http.StatusNoContent)
}
